import { lazy, Suspense } from 'react';
import type {
  IndoorMapProps,
  PrepareIndoorMap,
} from '../../src/services/indoorMap';
import { fonts } from '../../src/theme';

const importPlanViewer = () => import('../../planViewer/PlanViewer');
const PlanViewer = lazy(importPlanViewer);

/** The browser draws the plan's vectors, so it needs the viewer's code and no overlay. */
export const prepareIndoorMap: PrepareIndoorMap = async () => {
  await importPlanViewer();
};

export default function IndoorMap(props: IndoorMapProps) {
  return (
    <Suspense>
      <PlanViewer
        {...props}
        font={`12px ${fonts.semiBold}`}
        isInteractive={props.onPinsPress !== undefined}
      />
    </Suspense>
  );
}
