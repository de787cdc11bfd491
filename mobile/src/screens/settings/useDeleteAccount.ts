import { useDeleteMe } from '../../hooks/query/me';
import { useSession } from '../../hooks/session/useSession';
import { useCalendar } from '../../hooks/splits/useCalendar';
import { useServices } from '../../hooks/useServices';

export function useDeleteAccount() {
  const { mutateAsync, isPending, error } = useDeleteMe();
  const { signOut } = useSession();
  const { photos, files } = useServices();
  const calendar = useCalendar();

  async function clearCaches() {
    files.clearCache();
    await photos.clearCache();
  }

  async function clearDevice() {
    // A calendar or cache that fails must not keep the rest of the account on this phone.
    await Promise.allSettled([calendar.write(null), clearCaches()]);
    await signOut({ erase: true });
  }

  // Not `mutate`'s callbacks: the server ends the session first, which can unmount this screen and drop them.
  return { isPending, error, deleteAccount: () => mutateAsync().then(clearDevice, () => undefined) };
}
