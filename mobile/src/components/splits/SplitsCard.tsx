import { scheduleStatus } from '@rackmates/core/splits/schedule';
import { useNavigation } from '@react-navigation/native';
import { useSplits } from '../../hooks/data/account';
import { usePremium } from '../../hooks/premium/usePremium';
import { useActiveSplit } from '../../hooks/splits/useActiveSplit';
import { useToday } from '../../hooks/useNow';
import { PremiumLink } from '../premium/PremiumLink';
import { describeSchedule } from './splitWords';

export function SplitsCard() {
  const navigation = useNavigation();
  const { isPremium, unlock } = usePremium();
  const active = useActiveSplit();
  const today = useToday();
  // Splits stay readable after a lapse.
  const isOpen = useSplits().length > 0 || isPremium;
  const summary = active
    ? `${active.name} · ${describeSchedule(scheduleStatus(active, today))}`
    : 'Plan your week, in your calendar';

  async function open() {
    if (isOpen || (await unlock('splits'))) navigation.navigate('Splits');
  }

  return <PremiumLink icon="calendar" title="Splits" summary={summary} locked={!isOpen} onPress={open} />;
}
