import { FREE_HISTORY_DAYS, isDayLocked } from '@rackmates/core/premium/gates';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { LockedHistory } from '../../components/progress/LockedHistory';
import { RestoreProgress } from '../../components/sync/RestoreProgress';
import { Button, DeferredRender, Header, IconButton, Screen, Scroll } from '../../components/ui';
import { usePremium } from '../../hooks/premium/usePremium';
import { PeriodPicker } from './period/PeriodPicker';
import { PeriodReport } from './period/PeriodReport';
import { usePeriodChoice } from './period/usePeriodChoice';
import { DigestPrefetch } from './DigestPrefetch';
import { RecentRecords } from './records/RecentRecords';

function PeriodSection() {
  const { period, today, choose } = usePeriodChoice();
  const { firstOpenDay } = usePremium();
  return (
    <>
      <PeriodPicker period={period} today={today} onChoose={choose} />
      {firstOpenDay && isDayLocked(period.from, firstOpenDay) ? (
        <>
          <LockedHistory
            title="This period is locked"
            message={`It starts more than ${FREE_HISTORY_DAYS} days ago. Premium opens all of your history.`}
          />
          <Button
            small
            look="link"
            label={`Show the last ${FREE_HISTORY_DAYS} days`}
            onPress={() => choose({ kind: 'custom', from: firstOpenDay, to: today })}
          />
        </>
      ) : (
        <PeriodReport period={period} today={today} onZoom={choose} />
      )}
    </>
  );
}

export function ProgressScreen() {
  const navigation = useNavigation();
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);

  const records = (
    <IconButton label="Records" icon="trophy" color="record" onPress={() => navigation.navigate('Records')} />
  );
  return (
    <Screen header={<Header title="Progress" wayOut="none" actions={records} />}>
      <Scroll ref={page}>
        <RestoreProgress />
        <PeriodSection />
        <DeferredRender>
          <RecentRecords />
          <DigestPrefetch />
        </DeferredRender>
      </Scroll>
    </Screen>
  );
}
