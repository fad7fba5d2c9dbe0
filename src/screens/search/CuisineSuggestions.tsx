import { StyleSheet, View } from 'react-native';
import type { Restaurant } from '../../../core/api/restaurants';
import AppText from '../../components/AppText';
import RemoteImage from '../../components/RemoteImage';
import SectionTitle from '../../components/SectionTitle';
import Touchable from '../../components/Touchable';
import { radii, spacing } from '../../theme';

const MAX_SUGGESTIONS = 16;

interface CuisineSuggestionsProps {
  restaurants: Restaurant[];
  onSelect(cuisine: string): void;
}

export default function CuisineSuggestions({
  restaurants,
  onSelect,
}: CuisineSuggestionsProps) {
  const imagesByCuisine = new Map(
    restaurants
      .filter(({ cuisine }) => cuisine !== '')
      .map(({ cuisine, imageUrl }) => [cuisine, imageUrl]),
  );
  return (
    <View style={styles.section}>
      <SectionTitle title="What are you hungry for?" />
      <View style={styles.suggestions}>
        {[...imagesByCuisine]
          .slice(0, MAX_SUGGESTIONS)
          .map(([cuisine, imageUrl]) => (
            <Touchable
              key={cuisine}
              onPress={() => onSelect(cuisine)}
              style={styles.suggestion}
            >
              <RemoteImage path={imageUrl} width={480} style={styles.image} />
              <AppText variant="label">{cuisine}</AppText>
            </Touchable>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, padding: spacing.gutter },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.lg,
  },
  suggestion: { width: '48%', gap: 6 },
  image: { aspectRatio: 2, borderRadius: radii.section },
});
