import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Button } from '../../components/ui';
import { usePremium } from '../../hooks/premium/usePremium';

/** Opens the form, by way of the Paywall for a free lifter. */
export function NewRivalryButton({
  rematchOf,
  ...look
}: ComponentProps<typeof Button> & { rematchOf?: string }) {
  const navigation = useNavigation();
  const { unlock } = usePremium();
  const open = async () => {
    if (await unlock('rivalry'))
      navigation.navigate('NewRivalry', rematchOf === undefined ? undefined : { rematchOf });
  };
  return <Button onPress={open} {...look} />;
}
