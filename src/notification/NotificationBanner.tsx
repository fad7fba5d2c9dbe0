import Notice from '../components/Notice';
import { showErrorFlash } from '../components/showErrorFlash';
import { useSession } from '../context/SessionContext';
import { useUpdateAccount } from '../queries/account';
import { usePushPermission } from './usePushPermission';

/** Suggests notifications while the system permission or the account setting is off. */
export default function NotificationBanner() {
  const { user } = useSession();
  const { permission, requestPermission } = usePushPermission();
  const updateAccount = useUpdateAccount();
  if (!user || !permission || (user.pushEnabled && permission === 'granted')) {
    return null;
  }

  function enableNotifications() {
    requestPermission();
    if (!user?.pushEnabled) {
      updateAccount.mutate({ pushEnabled: true }, { onError: showErrorFlash });
    }
  }

  return (
    <Notice
      icon="notifications"
      title="Notifications are off"
      message="Enable them to hear the moment your food is ready."
      action={{ label: 'Enable notifications', onPress: enableNotifications }}
    />
  );
}
