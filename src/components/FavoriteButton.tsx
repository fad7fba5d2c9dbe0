import { useNavigation } from '@react-navigation/native';
import type { Restaurant } from '../../core/api/restaurants';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useIsFavorite, useSetFavorite } from '../queries/favorites';
import { showFlash } from './FlashMessageHost';
import IconButton from './IconButton';
import { showErrorFlash } from './showErrorFlash';

interface FavoriteButtonProps {
  restaurant: Restaurant;
  variant?: 'raised';
}

export default function FavoriteButton({
  restaurant,
  variant,
}: FavoriteButtonProps) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { isSignedIn } = useSession();
  const isFavorite = useIsFavorite(restaurant.id);
  const setFavorite = useSetFavorite(showErrorFlash);

  function toggleFavorite() {
    if (!isSignedIn) {
      showFlash('Sign in to save your favorites', 'info');
      navigation.navigate('SignIn');
      return;
    }
    haptics.playEffect('selection');
    setFavorite.mutate({ restaurant, isFavorite: !isFavorite });
  }

  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'brand' : 'heading'}
      label={
        isFavorite
          ? `Remove ${restaurant.name} from favorites`
          : `Add ${restaurant.name} to favorites`
      }
      variant={variant}
      onPress={toggleFavorite}
    />
  );
}
