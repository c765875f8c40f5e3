import { api, snapToGrid, type Account, type Point } from '@market/contract';
import { useEffect, useEffectEvent } from 'react';
import { queryClient, useApiMutation, useForeground } from '@/api';
import { saveAccount, useAccount } from '@/auth';
import { locationIfAllowed } from '@/lib';

/** A name or a place shows in nearly every read, so a change refreshes them all. */
export const useProfileChange = () =>
  useApiMutation(api.updateMe, {
    onSuccess(account: Account) {
      saveAccount(account);
      void queryClient.invalidateQueries();
    },
  });

/** While location is on, follows the device each time the app comes to the foreground. */
export function useLocationRefresh() {
  const { approxLat, approxLng, suspended } = useAccount();
  const change = useProfileChange();
  const foreground = useForeground();
  const shared = approxLat !== null && !suspended;

  const follow = useEffectEvent((device: Point | null) => {
    const location = device && shared && snapToGrid(device);
    if (!location || (location.lat === approxLat && location.lng === approxLng)) return;
    // Nobody asked for this, so a failure only leaves the last place in use.
    change.mutateAsync({ body: { location } }).catch(() => {});
  });
  useEffect(() => {
    if (shared && foreground) void locationIfAllowed().then((device) => follow(device));
  }, [shared, foreground]);
}
