import { useMemo, useState } from 'react';
import type { Plan } from '../../../core/plans/plan';
import Stack from '../components/Stack';
import styles from './Plans.module.css';
import PlanView from './PlanView';

export default function PlanPreview({ plan }: { plan: Plan }) {
  const [selection, setSelection] = useState({
    plan,
    level: plan.defaultLevel,
  });
  // Another plan may lack the selected level.
  const level = selection.plan === plan ? selection.level : plan.defaultLevel;
  const scene = useMemo(() => ({ plan, level, pins: [] }), [plan, level]);
  return (
    <Stack gap={8}>
      <PlanView
        label="Plan preview"
        scene={scene}
        onLevelChange={nextLevel => setSelection({ plan, level: nextLevel })}
      />
      <p className={styles.caption}>
        Terminals: {plan.terminals.length} · Halls: {plan.halls.length} · Gates:{' '}
        {plan.gates.length}
        {plan.notice && ` · ${plan.notice}`}
      </p>
    </Stack>
  );
}
