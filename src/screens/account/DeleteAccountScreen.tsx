import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { User } from '../../../core/api/account';
import type { Order } from '../../../core/api/orders';
import { canTravelerCancel } from '../../../core/orderStatus';
import { getErrorMessage } from '../../api/ApiError';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { requestConfirmation } from '../../components/ConfirmDialog';
import Divider from '../../components/Divider';
import { showFlash } from '../../components/FlashMessageHost';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import { useIsOffline } from '../../connection/connectionState';
import { useSession } from '../../context/SessionContext';
import { useActiveOrders } from '../../queries/orders';
import { clearCart } from '../../store/cartStore';
import AccountGuard from './AccountGuard';

function describeOrderConsequence(order: Order): string {
  const { name } = order.restaurant;
  return canTravelerCancel(order.status)
    ? `Your order from ${name} will be cancelled, and you won't be charged.`
    : `Your order from ${name} is already accepted. Write down its pickup code, ${order.pickupCode}, because the app will no longer show it.`;
}

function DeletionDetails({ user }: { user: User }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { deleteAccount } = useSession();
  const activeQuery = useActiveOrders();

  async function confirmAndDelete(): Promise<void> {
    // The confirmation must show current statuses: an order may have just been accepted.
    const { data: orders = [] } = await activeQuery.refetch({
      throwOnError: true,
    });
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: [
        ...orders.map(describeOrderConsequence),
        "This can't be undone.",
      ].join('\n\n'),
      confirmLabel: 'Delete forever',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (isConfirmed) {
      await deleteAccount();
      clearCart();
      showFlash('Your account was deleted');
      navigation.navigate('Tabs', { screen: 'Eat' }, { pop: true });
    }
  }
  const deletion = useMutation({ mutationFn: confirmAndDelete });

  return (
    <>
      <ScrollContent>
        {activeQuery.data?.map(order => (
          <Notice
            key={order.id}
            tone="warning"
            message={describeOrderConsequence(order)}
          />
        ))}
        <Card>
          <ListRow
            icon="trash-outline"
            tone="error"
            title="What we delete"
            subtitle={`The account ${user.email}, with its name, phone, passkeys, favorites and saved payment methods.`}
          />
          <Divider />
          <ListRow
            icon="archive-outline"
            tone="neutral"
            title="What we keep"
            subtitle="Order records for accounting, with nothing that identifies you. Save any receipts you need first."
          />
          <Divider />
          <ListRow
            icon="cash-outline"
            tone="success"
            title="Refunds"
            subtitle="Any refund we owe you still goes through."
          />
        </Card>
      </ScrollContent>
      <ScreenFooter>
        {deletion.error && (
          <Notice tone="error" message={getErrorMessage(deletion.error)} />
        )}
        <Button
          label="Delete my account"
          variant="danger"
          disabled={isOffline}
          loading={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      </ScreenFooter>
    </>
  );
}

export default function DeleteAccountScreen() {
  return (
    <Screen header={<ScreenHeader title="Delete account" />}>
      <AccountGuard>{user => <DeletionDetails user={user} />}</AccountGuard>
    </Screen>
  );
}
