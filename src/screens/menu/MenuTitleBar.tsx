import { Animated, StyleSheet, View, type ViewProps } from 'react-native';
import type { Restaurant } from '../../../core/api/restaurants';
import { buildMenuLink } from '../../../core/links';
import AppText from '../../components/AppText';
import BackButton from '../../components/BackButton';
import FavoriteButton from '../../components/FavoriteButton';
import { showFlash } from '../../components/FlashMessageHost';
import IconButton from '../../components/IconButton';
import { showErrorFlash } from '../../components/showErrorFlash';
import { useServices } from '../../context/ServicesContext';
import { colors, spacing } from '../../theme';

const FADE_IN_OFFSETS = [70, 130];

interface MenuTitleBarProps extends Pick<ViewProps, 'onLayout'> {
  restaurant: Restaurant;
  topInset: number;
  scrollOffset: Animated.Value;
}

/** Buttons over the cover picture. Its background and title fade in as the picture scrolls away. */
export default function MenuTitleBar({
  restaurant,
  topInset,
  scrollOffset,
  onLayout,
}: MenuTitleBarProps) {
  const { appUrl, sharing } = useServices();
  const fadeStyle = {
    opacity: scrollOffset.interpolate({
      inputRange: FADE_IN_OFFSETS,
      outputRange: [0, 1],
      extrapolate: 'clamp',
    }),
  };

  async function shareMenu() {
    const outcome = await sharing.shareLink({
      title: `${restaurant.name} at ${restaurant.airportCode}`,
      url: buildMenuLink(appUrl, restaurant.id),
    });
    if (outcome === 'copied') {
      showFlash('Link copied');
    }
  }

  return (
    <View
      onLayout={onLayout}
      style={[styles.bar, { paddingTop: topInset + spacing.sm }]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, fadeStyle]}
      />
      <BackButton variant="raised" />
      <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
        <AppText variant="subheading" numberOfLines={1}>
          {restaurant.name}
        </AppText>
      </Animated.View>
      <IconButton
        icon="share-outline"
        label="Share menu"
        variant="raised"
        onPress={() => shareMenu().catch(showErrorFlash)}
      />
      <FavoriteButton restaurant={restaurant} variant="raised" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  background: { backgroundColor: colors.surface },
  title: { flex: 1, marginLeft: spacing.xs },
});
