import { requestConfirmation } from '../../components/ConfirmDialog';
import { useSession } from '../../context/SessionContext';

/** Returns a press handler that asks for confirmation, then signs out. */
export function useConfirmedSignOut(): () => void {
  const { signOut } = useSession();

  async function confirmAndSignOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message:
        'Your orders, pickup codes and receipts leave this device until you sign in again.',
      confirmLabel: 'Yes, sign out',
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return () => {
    void confirmAndSignOut();
  };
}
