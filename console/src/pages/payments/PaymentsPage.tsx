import { useQuery } from '@tanstack/react-query';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { attentionPaymentsQuery } from '../../api/payments';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import PaymentCard from './PaymentCard';

export default function PaymentsPage() {
  const query = useQuery(attentionPaymentsQuery);
  return (
    <Page
      title="Payments"
      description="Payments that Preboard could not settle by itself, oldest first."
    >
      <QueryState query={query}>
        {payments =>
          payments.length > 0 ? (
            payments.map(payment => (
              <PaymentCard key={payment.id} payment={payment} />
            ))
          ) : (
            <EmptyState
              icon={IoCheckmarkDoneOutline}
              title="Nothing needs attention"
              hint="A charge, release or refund that keeps failing will be listed here."
            />
          )
        }
      </QueryState>
    </Page>
  );
}
