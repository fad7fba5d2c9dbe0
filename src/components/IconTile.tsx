import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type Tone } from '../theme';
import Icon, { type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export default function IconTile({
  icon,
  tone = 'brand',
  size = 44,
  round = false,
}: IconTileProps) {
  const { text, tint } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        round && styles.round,
        { width: size, height: size, backgroundColor: colors[tint] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.section,
  },
  round: { borderRadius: radii.round },
});
