import EmptyState from '../../components/EmptyState';
import { returnToHome } from '../../navigation/navigationRef';

export default function EmptyCart() {
  return (
    <EmptyState
      icon="bag-handle-outline"
      title="Your cart is empty"
      message="Add something from a menu and it will show up here."
      action={{ label: 'Browse restaurants', onPress: returnToHome }}
    />
  );
}
