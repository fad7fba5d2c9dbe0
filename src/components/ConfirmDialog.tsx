import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve(isConfirmed: boolean): void;
}

const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(
  () => ({ request: null }),
);

function resolveRequest(isConfirmed: boolean): void {
  const { request } = useConfirmationStore.getState();
  useConfirmationStore.setState({ request: null });
  request?.resolve(isConfirmed);
}

/** Resolves to true if the user confirms. A new request cancels one that is still open. */
export function requestConfirmation(
  options: ConfirmationOptions,
): Promise<boolean> {
  resolveRequest(false);
  return new Promise(resolve => {
    useConfirmationStore.setState({ request: { ...options, resolve } });
  });
}

/** Rendered once, by App. Open it with requestConfirmation. */
export default function ConfirmDialog() {
  const request = useConfirmationStore(state => state.request);
  if (!request) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={request.title}
      onRequestClose={() => resolveRequest(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <View style={styles.dialog}>
          <AppText role="heading" variant="title" align="center">
            {request.title}
          </AppText>
          <AppText align="center" style={styles.message}>
            {request.message}
          </AppText>
          <Button
            label={request.confirmLabel}
            variant={request.destructive ? 'danger' : 'primary'}
            onPress={() => resolveRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? 'Cancel'}
            variant="outline"
            onPress={() => resolveRequest(false)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: spacing.md },
});
