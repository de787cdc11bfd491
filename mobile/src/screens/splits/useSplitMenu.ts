import type { Split } from '@rackmates/core/splits/split';
import { useNavigation } from '@react-navigation/native';
import { useDialog, useMenu } from '../../components/ui';
import { usePremium } from '../../hooks/premium/usePremium';
import { useServices } from '../../hooks/useServices';
import { changePreferences, saveSplit } from '../../store/account/thunks';
import { useAppDispatch } from '../../store/hooks';

export function useSplitMenu(split: Split, isActive: boolean): () => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const showMenu = useMenu();
  const { now } = useServices();
  const { unlock } = usePremium();
  const activate = (activeSplitId: string | null) => dispatch(changePreferences({ activeSplitId }));
  const withPremium = (action: () => void) => async () => (await unlock('splits')) && action();

  async function remove() {
    const isSure = await dialog.confirm({
      title: `Delete ${split.name}?`,
      message: 'Its future sessions leave your calendar. Workouts that you logged stay.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isSure) return;
    navigation.goBack();
    dispatch(saveSplit({ ...split, deletedAt: now() }));
    if (isActive) activate(null);
  }

  return () =>
    showMenu({
      title: split.name,
      items: [
        {
          label: 'Edit split',
          icon: 'create',
          onPress: withPremium(() => navigation.navigate('SplitBuilder', { splitId: split.id })),
        },
        isActive
          ? {
              label: 'Pause split',
              detail: 'Takes it off Log and out of your calendar',
              icon: 'pause',
              onPress: () => activate(null),
            }
          : {
              label: 'Make active',
              detail: 'Shows its days on Log',
              icon: 'checkmark-circle',
              onPress: withPremium(() => activate(split.id)),
            },
        { label: 'Delete split', icon: 'trash', destructive: true, onPress: remove },
      ],
    });
}
