import { StyleSheet, Switch, View } from 'react-native';
import type { User } from '../../../core/api/account';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { showErrorFlash } from '../../components/showErrorFlash';
import Touchable from '../../components/Touchable';
import { usePushPermission } from '../../notification/usePushPermission';
import { useUpdateAccount } from '../../queries/account';
import { colors } from '../../theme';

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
      <Touchable
        role="switch"
        aria-checked={isEnabled}
        onPress={() => changeSetting(!isEnabled)}
      >
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          subtitle="When your food is ready"
          trailing={
            // The row is the control: a Switch alone is under the minimum target size.
            <View aria-hidden inert style={styles.indicator}>
              <Switch value={isEnabled} {...SWITCH_COLORS} />
            </View>
          }
        />
      </Touchable>
      {isEnabled && permission !== undefined && permission !== 'granted' && (
        <Notice
          message="This device doesn't allow Preboard's notifications yet."
          action={{ label: 'Allow notifications', onPress: requestPermission }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
