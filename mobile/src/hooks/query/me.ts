import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { deleteMe, updateMe, type ProfileChange } from '../../api/me';
import { deviceTimeZone } from '../../format/timeZone';
import { meReceived } from '../../store/account/accountSlice';
import { useAppDispatch } from '../../store/hooks';
import { useMe } from '../data/account';
import { useApi } from '../useApi';
import { useServices } from '../useServices';

export function useUpdateMe() {
  const api = useApi();
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: (change: ProfileChange) => updateMe(api, change),
    onSuccess: (me) => dispatch(meReceived(me)),
  });
}

export function useDeleteMe() {
  const api = useApi();
  return useMutation({ mutationFn: () => deleteMe(api) });
}

/** The board's week follows the lifter's time zone, so the server is told when the phone wakes in a new one. */
export function useTimeZoneUpkeep(): void {
  const { foreground } = useServices();
  const known = useMe().timeZone;
  const { mutate } = useUpdateMe();
  const report = useEffectEvent(() => {
    const timeZone = deviceTimeZone();
    if (timeZone !== known) mutate({ timeZone });
  });
  useEffect(() => {
    report();
    return foreground.subscribe((awake) => awake && report());
  }, [foreground]);
}
