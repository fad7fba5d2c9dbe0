import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_CORNER_RADIUS, LOGO_PATH, LOGO_SIZE } from '../../core/logo';
import { colors } from '../theme';

export default function Logo({ size = 64 }: { size?: number }) {
  return (
    <View accessible role="img" aria-label="Preboard">
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
        <Rect
          width={LOGO_SIZE}
          height={LOGO_SIZE}
          rx={LOGO_CORNER_RADIUS}
          fill={colors.brand}
        />
        <Path d={LOGO_PATH} fill={colors.onFill} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
