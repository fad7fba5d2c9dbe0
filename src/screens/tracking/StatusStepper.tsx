import { StyleSheet, View } from 'react-native';
import type { Order } from '../../../core/api/orders';
import {
  FULFILLMENT_STATUSES,
  ORDER_STATUS_LABELS,
  type OrderStatus,
} from '../../../core/orderStatus';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {
  formatOrderTime,
  STATUS_APPEARANCES,
} from '../../orders/orderProgress';
import { colors, radii, spacing, type ColorName } from '../../theme';

const MARKER_SIZE = 28;

type StepState = 'done' | 'current' | 'upcoming';

const MARKER_ICON_COLORS: Record<StepState, ColorName> = {
  done: 'brandText',
  current: 'onFill',
  upcoming: 'secondary',
};

function getStepState(stepIndex: number, currentIndex: number): StepState {
  if (stepIndex === currentIndex) {
    return 'current';
  }
  return stepIndex < currentIndex ? 'done' : 'upcoming';
}

interface StepProps {
  status: OrderStatus;
  state: StepState;
  time: string | undefined;
  isLast: boolean;
}

function Step({ status, state, time, isLast }: StepProps) {
  const label = ORDER_STATUS_LABELS[status];
  const isUpcoming = state === 'upcoming';
  return (
    <View
      accessible
      role="listitem"
      aria-label={[label, `${state} step`, time].filter(Boolean).join(', ')}
      style={styles.step}
    >
      <View style={styles.track}>
        <View style={[styles.marker, styles[state]]}>
          <Icon
            name={
              state === 'done' ? 'checkmark' : STATUS_APPEARANCES[status].icon
            }
            size={16}
            color={MARKER_ICON_COLORS[state]}
          />
        </View>
        {!isLast && (
          <View
            style={[styles.connector, state === 'done' && styles.doneConnector]}
          />
        )}
      </View>
      <View style={styles.text}>
        <AppText
          variant={state === 'current' ? 'subheading' : 'body'}
          color={isUpcoming ? 'secondary' : 'heading'}
        >
          {label}
        </AppText>
        {time !== undefined && <AppText variant="caption">{time}</AppText>}
      </View>
    </View>
  );
}

export default function StatusStepper({
  order,
  now,
}: {
  order: Order;
  now: number;
}) {
  const currentIndex = FULFILLMENT_STATUSES.findIndex(
    status => status === order.status,
  );
  return (
    <View role="list" aria-label="Order progress">
      {FULFILLMENT_STATUSES.map((status, index) => {
        const change = order.statusHistory.find(
          entry => entry.status === status,
        );
        return (
          <Step
            key={status}
            status={status}
            state={getStepState(index, currentIndex)}
            time={change && formatOrderTime(order, change.at, now)}
            isLast={index === FULFILLMENT_STATUSES.length - 1}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  done: { backgroundColor: colors.brandTint },
  current: { backgroundColor: colors.brandFill },
  upcoming: { backgroundColor: colors.divider },
  connector: {
    flexGrow: 1,
    width: 2,
    minHeight: 10,
    backgroundColor: colors.divider,
  },
  doneConnector: { backgroundColor: colors.brand },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: MARKER_SIZE,
  },
});
