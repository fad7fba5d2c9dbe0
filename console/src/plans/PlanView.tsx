import { useMemo } from 'react';
import { calculateTerminalBox } from '../../../core/plans/camera';
import { describeLevel } from '../../../core/plans/levelNames';
import type { MapScene } from '../../../core/plans/mapScene';
import type { PlanPoint } from '../../../core/plans/plan';
import PlanViewer from '../../../planViewer/PlanViewer';
import Button from '../components/Button';
import Row from '../components/Row';
import Stack from '../components/Stack';
import styles from './Plans.module.css';

interface PlanViewProps {
  label: string;
  scene: MapScene;
  /** The terminal to focus on; omit it for the whole plan. */
  terminal?: string;
  onLevelChange: (level: number) => void;
  onPointSelect?: (point: PlanPoint) => void;
}

export default function PlanView({
  label,
  scene,
  terminal,
  onLevelChange,
  onPointSelect,
}: PlanViewProps) {
  const { plan } = scene;
  const focus = useMemo(
    () => ({ box: calculateTerminalBox(plan, terminal ?? null) }),
    [plan, terminal],
  );
  return (
    <Stack gap={8}>
      <Row>
        {plan.levels.map(({ level }) => (
          <Button
            key={level}
            variant={level === scene.level ? 'tinted' : 'ghost'}
            aria-pressed={level === scene.level}
            onClick={() => onLevelChange(level)}
          >
            {describeLevel(plan, level)}
          </Button>
        ))}
      </Row>
      <div className={styles.frame}>
        <PlanViewer
          isInteractive
          label={label}
          scene={scene}
          focus={focus}
          font="600 12px Inter, sans-serif"
          onPointSelect={onPointSelect}
        />
      </div>
    </Stack>
  );
}
