import { memo } from 'react';
import type { IconType } from 'react-icons';

interface IconProps {
  /** An export of `react-icons/io5`. */
  icon: IconType;
  size?: number;
}

/** Decorative: the control or text beside it carries the name. */
function Icon({ icon: Svg, size = 20 }: IconProps) {
  return <Svg aria-hidden size={size} className="icon" />;
}

export default memo(Icon);
