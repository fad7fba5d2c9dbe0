import Ionicons, {
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { colors, type ColorName } from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Hidden from screen readers; the enclosing control or adjacent text provides the name. */
function Icon({ name, size = 20, color = 'heading', style }: IconProps) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      // A fixed box keeps the layout stable while the font loads.
      style={[{ width: size, lineHeight: size }, style]}
    />
  );
}

export default memo(Icon);
