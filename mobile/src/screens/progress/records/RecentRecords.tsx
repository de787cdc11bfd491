import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Unread } from '../../../components/progress/Unread';
import { Button, ListGroup, SectionTitle } from '../../../components/ui';
import { formatCount } from '../../../format/numbers';
import { usePremium } from '../../../hooks/premium/usePremium';
import { useToday } from '../../../hooks/useNow';
import { NoRecords } from './NoRecords';
import { RecordRow } from './RecordRow';
import { useLatestRecords } from './useLatestRecords';

const SHOWN = 5;

export const RecentRecords = memo(function RecentRecords() {
  const navigation = useNavigation();
  const today = useToday();
  const { firstOpenDay } = usePremium();
  const { data: records, ...reading } = useLatestRecords();
  if (!records) return <Unread stored={reading} count={1} />;
  if (records.length === 0) return <NoRecords />;
  return (
    <>
      <SectionTitle title="Records" detail={formatCount(records.length, 'exercise')} />
      <ListGroup>
        {records.slice(0, SHOWN).map((history) => (
          <RecordRow key={history.exerciseId} history={history} today={today} firstOpenDay={firstOpenDay} />
        ))}
        {records.length > SHOWN && (
          <Button small look="link" label="Show all records" onPress={() => navigation.navigate('Records')} />
        )}
      </ListGroup>
    </>
  );
});
