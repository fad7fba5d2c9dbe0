import { Switch } from 'react-native';
import type { User } from '../../../core/api/account';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { showErrorFlash } from '../../components/showErrorFlash';
import { usePushPermission } from '../../notification/usePushPermission';
import { useUpdateAccount } from '../../queries/account';
import { colors, spacing } from '../../theme';

const SWITCH_COLORS = {
  trackColor: { true: colors.brand, false: colors.secondary },
  thumbColor: colors.surface,
  ios_backgroundColor: colors.secondary,
  // react-native-web applies thumbColor only while the switch is off.
  activeThumbColor: colors.surface,
};

export default function NotificationSetting({ user }: { user: User }) {
  const { permission, requestPermission } = usePushPermission();
  const updateAccount = useUpdateAccount();
  const isEnabled = updateAccount.isPending
    ? updateAccount.variables.pushEnabled
    : user.pushEnabled;

  function changeSetting(pushEnabled: boolean) {
    updateAccount.mutate({ pushEnabled }, { onError: showErrorFlash });
    if (pushEnabled && permission === 'undetermined') {
      requestPermission();
    }
  }

  return (
    <>
      <ListRow
        icon="notifications-outline"
        title="Notifications"
        subtitle="When your food is ready"
        trailing={
          <Switch
            aria-label="Notifications"
            value={isEnabled}
            hitSlop={spacing.md}
            {...SWITCH_COLORS}
            onValueChange={changeSetting}
          />
        }
      />
      {isEnabled && permission !== undefined && permission !== 'granted' && (
        <Notice
          message="This device doesn't allow Preboard's notifications yet."
          action={{ label: 'Allow notifications', onPress: requestPermission }}
        />
      )}
    </>
  );
}
