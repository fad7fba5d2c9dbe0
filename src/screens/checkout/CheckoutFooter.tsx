import { StyleSheet, View } from 'react-native';
import type { Restaurant } from '../../../core/api/restaurants';
import { formatCents } from '../../../core/money';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import { PAYMENT_TYPE_ICONS } from '../../components/paymentIcons';
import PickupZoneBadge from '../../components/PickupZoneBadge';
import ScreenFooter from '../../components/ScreenFooter';
import Touchable from '../../components/Touchable';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import type { PaymentChoice } from './usePaymentSelection';

interface CheckoutFooterProps {
  restaurant: Restaurant;
  totalCents: number;
  choice: PaymentChoice | undefined;
  isLoadingChoices: boolean;
  disabled: boolean;
  onChangeMethod(): void;
  onPay(): void;
}

export default function CheckoutFooter({
  restaurant,
  totalCents,
  choice,
  isLoadingChoices,
  disabled,
  onChangeMethod,
  onPay,
}: CheckoutFooterProps) {
  const isFree = totalCents === 0;
  return (
    <ScreenFooter>
      <View style={styles.row}>
        <AppText variant="caption">Pick up in</AppText>
        <PickupZoneBadge restaurant={restaurant} />
      </View>
      <View style={styles.row}>
        {choice && !isFree && (
          <Touchable
            aria-label={`Change payment method: ${choice.label}`}
            onPress={onChangeMethod}
            style={styles.method}
          >
            <IconTile icon={PAYMENT_TYPE_ICONS[choice.type]} size={40} />
            <View style={styles.methodText}>
              <View style={styles.methodCaption}>
                <AppText variant="caption">Pay with</AppText>
                <Icon name="chevron-up" size={14} color="brandText" />
              </View>
              <AppText variant="label">{choice.shortLabel}</AppText>
            </View>
          </Touchable>
        )}
        <Button
          label={isFree ? 'Place order' : `Pay ${formatCents(totalCents)}`}
          disabled={disabled || (!choice && !isFree)}
          loading={isLoadingChoices && !isFree}
          onPress={onPay}
          style={styles.payButton}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  method: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
  },
  methodText: { flexShrink: 1 },
  methodCaption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  payButton: { flexGrow: 3 },
});
