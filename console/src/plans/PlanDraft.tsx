import type { Airport } from '../../../core/api/airports';
import type { PlanParseResult } from '../../../core/plans/parsePlan';
import { reviewPlan } from '../../../core/plans/reviewPlan';
import Notice from '../components/Notice';
import PlanPreview from './PlanPreview';
import styles from './Plans.module.css';

function MessageList({ messages }: { messages: string[] }) {
  return (
    <ul className={styles.messages}>
      {messages.map(message => (
        <li key={message}>{message}</li>
      ))}
    </ul>
  );
}

interface PlanDraftProps {
  airport: Airport;
  fileName: string;
  result: PlanParseResult;
}

/** A chosen file before it is published: its problems, or its warnings and preview. */
export default function PlanDraft({
  airport,
  fileName,
  result,
}: PlanDraftProps) {
  if (!result.ok) {
    return (
      <Notice tone="error" title={`${fileName} cannot be used`}>
        <MessageList messages={result.problems} />
      </Notice>
    );
  }
  const warnings = [
    ...result.warnings,
    ...reviewPlan(result.plan, airport.terminals),
  ];
  return (
    <>
      <Notice
        tone={warnings.length > 0 ? 'warning' : 'success'}
        title={`${fileName} is ready to publish`}
      >
        {warnings.length > 0 ? (
          <MessageList messages={warnings} />
        ) : (
          'Check each level below first.'
        )}
      </Notice>
      <PlanPreview plan={result.plan} />
    </>
  );
}
