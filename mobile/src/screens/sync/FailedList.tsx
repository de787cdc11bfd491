import { Button, SectionTitle } from '../../components/ui';
import { formatNumber } from '../../format/numbers';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFailedItems } from '../../store/queue/selectors';
import { retryItem } from '../../store/queue/thunks';
import { FailedItemCard } from './FailedItemCard';

/** A refused import can hold thousands. */
const MOST_SHOWN = 30;

export function FailedList() {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectFailedItems);
  if (items.length === 0) return null;
  const count = formatNumber(items.length);
  return (
    <>
      <SectionTitle
        title="Couldn’t be sent"
        detail={items.length > MOST_SHOWN ? `${MOST_SHOWN} of ${count}` : count}
      />
      {items.slice(0, MOST_SHOWN).map((item) => (
        <FailedItemCard key={item.id} item={item} />
      ))}
      {items.length > 1 && (
        <Button
          look="secondary"
          icon="refresh"
          label="Retry all"
          onPress={() => items.forEach(({ id }) => dispatch(retryItem(id)))}
        />
      )}
    </>
  );
}
