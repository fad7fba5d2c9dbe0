import type { Order } from '../../../core/api/orders';
import Button from '../../components/Button';
import ScreenFooter from '../../components/ScreenFooter';
import { returnToHome } from '../../navigation/navigationRef';
import { wasEndedByRestaurant } from '../../notification/wasEndedByRestaurant';
import ReorderButton from '../../orders/ReorderButton';

/** A restaurant that could not make an order is unlikely to make it on a second try. */
export default function EndedOrderFooter({ order }: { order: Order }) {
  return (
    <ScreenFooter>
      {wasEndedByRestaurant(order) ? (
        <Button label="Find another restaurant" onPress={returnToHome} />
      ) : (
        <ReorderButton order={order} />
      )}
    </ScreenFooter>
  );
}
