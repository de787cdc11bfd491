import type { Preferences } from '@rackmates/core/users/preferences';
import { usePreferences } from '../../hooks/data/account';
import { changePreferences } from '../../store/account/thunks';
import { useAppDispatch } from '../../store/hooks';

export function usePreference<Name extends keyof Preferences>(name: Name) {
  const dispatch = useAppDispatch();
  const change = (value: Preferences[Name]) => dispatch(changePreferences({ [name]: value }));
  return [usePreferences()[name], change] as const;
}
