import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { planColors } from '../../../core/plans/planColors';
import { colors } from '../../theme';

export default function MapPlaceholder() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the map"
      style={styles.placeholder}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.brand} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: planColors.ground,
  },
});
