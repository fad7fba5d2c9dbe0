import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAndroidBackPress } from '../../hooks/useAndroidBackPress';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, spacing } from '../../theme';

const STEPS = {
  approving: {
    title: 'Approve your payment',
    message: 'Continue on the secure payment page.',
    canLeave: false,
  },
  submitting: {
    title: 'Placing your order',
    message: 'This takes just a moment.',
    canLeave: false,
  },
  resolving: {
    title: 'Checking your payment',
    message:
      "This is taking longer than usual. There is no need to pay again: we'll tell you as soon as we know.",
    canLeave: true,
  },
  resolvingOffline: {
    title: 'Checking your payment',
    message:
      "The connection dropped while you were paying. There is no need to pay again: we'll check as soon as you are back online.",
    canLeave: true,
  },
};

export type PaymentStep = keyof typeof STEPS;

/** While mounted, iOS's back gesture is off and Android's back button calls `onBackPress`. */
function BackNavigationGuard({ onBackPress }: { onBackPress(): void }) {
  const navigation = useNavigation();
  useAndroidBackPress(onBackPress);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
  return null;
}

interface PaymentProgressProps {
  step: PaymentStep;
  onCancelApproval(): void;
}

/** Replaces the checkout form while a payment is in progress, so that nothing can be changed or paid twice. */
export default function PaymentProgress({
  step,
  onCancelApproval,
}: PaymentProgressProps) {
  const { title, message, canLeave } = STEPS[step];
  useAnnouncement(title);
  return (
    <Screen
      scroll
      background="surface"
      header={canLeave && <ScreenHeader title="Checkout" />}
      contentStyle={styles.content}
    >
      {!canLeave && <BackNavigationGuard onBackPress={onCancelApproval} />}
      <View aria-hidden style={styles.spinnerCircle}>
        <ActivityIndicator size="large" color={colors.brand} />
      </View>
      <View role="alert" style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      </View>
      {step === 'approving' && (
        <Button label="Cancel" variant="text" onPress={onCancelApproval} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  spinnerCircle: {
    width: 88,
    height: 88,
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.brandTint,
  },
  text: { gap: spacing.sm, maxWidth: 300 },
});
