import { Notice } from '../../components/ui';
import { usePremium } from '../../hooks/premium/usePremium';

export function LapseNotice() {
  const { isPremium, unlock } = usePremium();
  if (isPremium) return null;
  return (
    <Notice
      icon="lock-closed"
      message="Your splits are kept. Editing and scheduling them needs Premium."
      action={{ label: 'Renew', onPress: () => unlock('splits') }}
    />
  );
}
