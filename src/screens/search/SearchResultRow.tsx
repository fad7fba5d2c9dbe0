import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../../core/money';
import AppText from '../../components/AppText';
import OpenStatus from '../../components/OpenStatus';
import RemoteImage from '../../components/RemoteImage';
import Touchable from '../../components/Touchable';
import { radii, spacing } from '../../theme';
import type { SearchMatch } from './useSearchResults';

function SearchResultRow({ restaurant, dish }: SearchMatch) {
  const navigation = useNavigation();
  const { name, imageUrl } = dish ?? restaurant;
  const subtitle = `${dish ? restaurant.name : restaurant.cuisine} · ${
    restaurant.terminal
  }`;

  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Menu', {
          restaurantId: restaurant.id,
          itemId: dish?.id,
        })
      }
      style={styles.row}
    >
      <RemoteImage path={imageUrl} style={styles.image} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="subheading" style={styles.name}>
            {name}
          </AppText>
          {dish && (
            <AppText
              variant="label"
              color={dish.soldOut ? 'errorText' : 'heading'}
            >
              {dish.soldOut ? 'Sold out' : formatCents(dish.priceCents)}
            </AppText>
          )}
        </View>
        <AppText color="secondary">{subtitle}</AppText>
        <OpenStatus restaurant={restaurant} variant="caption" />
      </View>
    </Touchable>
  );
}

export default memo(SearchResultRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  image: { width: 60, height: 60, borderRadius: radii.section },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '65%' },
});
