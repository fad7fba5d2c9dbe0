import { useEffect } from 'react';
import Notice from '../../components/Notice';
import { useCheckoutOutcome } from '../../queries/payments';
import {
  isPaymentFailure,
  setCheckoutFailure,
  usePaymentProgressStore,
} from '../../store/checkoutStore';
import {
  describeFailure,
  type CheckoutActions,
  type CheckoutProblem,
} from './checkoutProblems';

interface ProblemNoticesProps {
  blockingProblems: CheckoutProblem[];
  actions: CheckoutActions;
}

export default function ProblemNotices({
  blockingProblems,
  actions,
}: ProblemNoticesProps) {
  const { attempt, outcome } = useCheckoutOutcome();
  const failure = usePaymentProgressStore(state => state.failure);
  // A blocking problem explains the same refusal, and disappears once it is resolved.
  const isFailureRedundant =
    failure !== null &&
    !isPaymentFailure(failure) &&
    blockingProblems.length > 0;

  useEffect(() => {
    if (isFailureRedundant) {
      setCheckoutFailure(null);
    }
  }, [isFailureRedundant]);

  return (
    <>
      {failure && !isFailureRedundant && (
        <Notice tone="error" {...describeFailure(failure, actions)} />
      )}
      {!failure &&
        !attempt?.wasRefused &&
        outcome?.state === 'not_received' && (
          <Notice
            tone="warning"
            title="Your order hasn't reached us"
            message="It is safe to pay again. You will be charged only once."
          />
        )}
      {blockingProblems.map(({ id, ...notice }) => (
        <Notice key={id} tone="warning" {...notice} />
      ))}
    </>
  );
}
