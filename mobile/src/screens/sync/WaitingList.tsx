import { ListGroup, ListRow, SectionTitle } from '../../components/ui';
import { formatCount, formatNumber } from '../../format/numbers';
import { useAppSelector } from '../../store/hooks';
import { selectWaitingThings } from '../../store/queue/selectors';
import { useDescribeWrite } from './useDescribeWrite';

export function WaitingList() {
  const items = useAppSelector(selectWaitingThings);
  const imports = useAppSelector((state) => state.imports.length);
  const describe = useDescribeWrite();
  if (items.length + imports === 0) return null;
  return (
    <>
      <SectionTitle title="Waiting to send" detail={formatNumber(items.length + imports)} />
      <ListGroup>
        {items.map(({ id, write }) => (
          <ListRow key={id} {...describe(write)} />
        ))}
        {imports > 0 && (
          <ListRow icon="download" title="Imported history" subtitle={formatCount(imports, 'workout')} />
        )}
      </ListGroup>
    </>
  );
}
