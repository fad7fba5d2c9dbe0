import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';

/** The buttons that open Search and Map. `isOutlined` suits a white background. */
export default function SearchBar({ isOutlined = false }) {
  const navigation = useNavigation();
  const buttonStyle = [styles.button, isOutlined && styles.outlined];
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('Search')}
        style={[buttonStyle, styles.search]}
      >
        <Icon name="search" color="brand" />
        <AppText color="secondary" numberOfLines={1} style={styles.search}>
          Search food
        </AppText>
      </Touchable>
      <Touchable onPress={() => navigation.navigate('Map')} style={buttonStyle}>
        <Icon name="map-outline" color="brand" />
        <AppText variant="label">Map</AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.section,
    backgroundColor: colors.surface,
  },
  outlined: { borderWidth: 1, borderColor: colors.border },
  search: { flex: 1 },
});
