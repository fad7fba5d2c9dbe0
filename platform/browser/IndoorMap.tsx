import { createLazyComponent } from '../../src/components/createLazyComponent';
import type {
  IndoorMapProps,
  PrepareIndoorMap,
} from '../../src/services/indoorMap';
import { fonts } from '../../src/theme';

const PlanViewer = createLazyComponent(
  () => import('../../planViewer/PlanViewer'),
  () => null,
);

/** The browser draws the plan's vectors, so it needs the viewer's code and no overlay. */
export const prepareIndoorMap: PrepareIndoorMap = PlanViewer.load;

export default function IndoorMap(props: IndoorMapProps) {
  return (
    <PlanViewer
      {...props}
      font={`12px ${fonts.semiBold}`}
      isInteractive={props.onPinsPress !== undefined}
    />
  );
}
