import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { Restaurant } from '../../../core/api/restaurants';
import type { Plan } from '../../../core/plans/plan';
import { locateCounter } from '../../../core/wayfinding/walkToGate';
import Notice from '../../components/Notice';
import { resetFilters } from '../../store/filterStore';

interface MapNoticeProps {
  planQuery: { data: unknown; refetch(): unknown };
  /** Undefined while the list is shown. */
  visiblePlan: Plan | undefined;
  restaurants: Restaurant[];
  hasDietaryFilterFailed: boolean;
  onShowList(): void;
}

function findNotice(
  props: MapNoticeProps,
): ComponentProps<typeof Notice> | null {
  const { planQuery, visiblePlan, restaurants } = props;
  if (props.hasDietaryFilterFailed) {
    return {
      tone: 'warning',
      message: "Dietary filters need a connection, so they aren't applied.",
    };
  }
  if (planQuery.data === undefined) {
    return {
      message:
        "The floor plan didn't load, so here is each terminal as a list.",
      action: { label: 'Try again', onPress: () => planQuery.refetch() },
    };
  }
  if (restaurants.length === 0) {
    return {
      message: 'No restaurants match',
      action: { label: 'Clear filters', onPress: resetFilters },
    };
  }
  const unplacedCount = restaurants.filter(
    restaurant => visiblePlan && !locateCounter(visiblePlan, restaurant),
  ).length;
  if (unplacedCount > 0) {
    return {
      message: `${
        unplacedCount === 1
          ? "1 restaurant isn't"
          : `${unplacedCount} restaurants aren't`
      } on the map yet.`,
      action: { label: 'See the list', onPress: props.onShowList },
    };
  }
  return null;
}

/** Says why the screen shows less than the user asked for. */
export default function MapNotice(props: MapNoticeProps) {
  const notice = findNotice(props);
  return notice && <Notice {...notice} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0 },
});
