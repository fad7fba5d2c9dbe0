import { StyleSheet, View } from 'react-native';
import type { Airport } from '../../../core/api/airports';
import { formatCount } from '../../../core/text';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';

interface AirportRowProps {
  airport: Airport;
  distance: string | null;
  isSelected: boolean;
  onPress(): void;
}

export default function AirportRow({
  airport,
  distance,
  isSelected,
  onPress,
}: AirportRowProps) {
  const details = [
    airport.city,
    formatCount(airport.terminals.length, 'terminal'),
    distance,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      aria-label={`${airport.code}, ${airport.name}, ${details}${
        isSelected ? ', selected' : ''
      }`}
      onPress={onPress}
      style={styles.row}
    >
      <Card style={styles.card}>
        <View style={[styles.code, isSelected && styles.selectedCode]}>
          <AppText variant="total" color={isSelected ? 'onFill' : 'brandText'}>
            {airport.code}
          </AppText>
        </View>
        <View style={styles.text}>
          <AppText variant="subheading">{airport.name}</AppText>
          <AppText color="secondary">{details}</AppText>
        </View>
        {isSelected ? (
          <Icon name="checkmark-circle" size={24} color="brand" />
        ) : (
          <Icon name="chevron-forward" size={18} color="secondary" />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  code: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    minHeight: 52,
    paddingHorizontal: 6,
    borderRadius: radii.section,
    backgroundColor: colors.brandTint,
  },
  selectedCode: { backgroundColor: colors.brandFill },
  text: { flex: 1 },
});
