import { create } from 'qrcode';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

/** The margin that scanners need, in modules. */
const QUIET_ZONE = 4;

function buildQrPath(text: string): { path: string; moduleCount: number } {
  const { modules } = create(text, { errorCorrectionLevel: 'H' });
  let path = '';
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) {
        path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
      }
    }
  }
  return { path, moduleCount: modules.size + 2 * QUIET_ZONE };
}

interface QrCodeProps {
  text: string;
  label: string;
  size: number;
}

export default function QrCode({ text, label, size }: QrCodeProps) {
  const { path, moduleCount } = useMemo(() => buildQrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${moduleCount} ${moduleCount}`}
      >
        <Rect
          width={moduleCount}
          height={moduleCount}
          rx={3}
          fill={colors.surface}
        />
        <Path d={path} fill={colors.heading} />
      </Svg>
    </View>
  );
}
