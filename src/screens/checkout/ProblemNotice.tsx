import Notice from '../../components/Notice';
import { setPaymentFailure } from '../../store/checkoutStore';
import type { CheckoutProblem } from './checkoutProblems';

interface ProblemNoticeProps {
  problem: CheckoutProblem;
  tone: 'warning' | 'error';
}

export default function ProblemNotice({ problem, tone }: ProblemNoticeProps) {
  const { title, message, action } = problem;

  // The server's refusal for the same problem must not appear once it is resolved.
  function resolveProblem() {
    setPaymentFailure(null);
    action?.onPress();
  }

  return (
    <Notice
      tone={tone}
      title={title}
      message={message}
      action={action && { label: action.label, onPress: resolveProblem }}
    />
  );
}
