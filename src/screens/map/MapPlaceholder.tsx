import { ActivityIndicator, StyleSheet } from 'react-native';
import { planColors } from '../../../core/plans/planColors';
import { colors } from '../../theme';

export default function MapPlaceholder() {
  return (
    <ActivityIndicator
      aria-label="Loading the map"
      size="large"
      color={colors.brand}
      style={styles.placeholder}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, backgroundColor: planColors.ground },
});
