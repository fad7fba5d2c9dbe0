import { Modal, ScrollView, StyleSheet, View, Platform } from 'react-native';
import { create } from 'zustand';
import type {
  CreatePaymentSessionRequest,
  PaymentApproval,
} from '../../core/api/payments';
import { formatCents } from '../../core/money';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import Card from '../../src/components/Card';
import type { PaymentService } from '../../src/services/payments';
import { colors, spacing } from '../../src/theme';

const TEST_CHOICES = [
  { token: 'test-approve', label: 'Approve', variant: 'primary' },
  { token: 'test-decline', label: 'Decline', variant: 'danger' },
  { token: 'test-timeout', label: 'Time out', variant: 'outline' },
] as const;

interface PendingApproval extends CreatePaymentSessionRequest {
  resolve(approval: PaymentApproval): void;
}

const usePromptStore = create<{ pending: PendingApproval | null }>(() => ({
  pending: null,
}));

function resolveApproval(approval: PaymentApproval): void {
  usePromptStore.getState().pending?.resolve(approval);
  usePromptStore.setState({ pending: null });
}

function cancelApproval(): void {
  resolveApproval({ state: 'not_approved' });
}

/** Opens DevPaymentPrompt in place of the payment page. */
export function createDevPaymentService(): PaymentService {
  return {
    supportedTypes: [
      'card',
      'paypal',
      Platform.OS === 'ios' ? 'apple_pay' : 'google_pay',
    ],
    requestApproval(request, signal) {
      signal.addEventListener('abort', cancelApproval);
      return new Promise(resolve => {
        usePromptStore.setState({ pending: { ...request, resolve } });
      });
    },
  };
}

/** Each dev entry renders this once, beside App. */
export function DevPaymentPrompt() {
  const pending = usePromptStore(state => state.pending);
  if (!pending) {
    return null;
  }
  const tokenSuffix = pending.saveMethod ? '-save' : '';
  return (
    <Modal
      transparent
      aria-label="Test payment"
      onRequestClose={cancelApproval}
    >
      <ScrollView style={styles.page} contentContainerStyle={styles.content}>
        <Card title="Test payment" style={styles.card}>
          <AppText variant="display">
            {formatCents(pending.amountCents)}
          </AppText>
          <AppText color="secondary">
            No money moves in development. Choose how the processor answers.
          </AppText>
          <View style={styles.choices}>
            {TEST_CHOICES.map(({ token, label, variant }) => (
              <Button
                key={token}
                label={label}
                variant={variant}
                onPress={() =>
                  resolveApproval({
                    state: 'approved',
                    token: token + tokenSuffix,
                  })
                }
              />
            ))}
            <Button label="Close" variant="text" onPress={cancelApproval} />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
  card: { alignSelf: 'center', width: '100%', maxWidth: 360 },
  choices: { gap: spacing.sm },
});
