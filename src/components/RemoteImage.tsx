import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ImageWidth } from '../../core/limits';
import { useServices } from '../context/ServicesContext';
import { colors } from '../theme';
import Icon from './Icon';

interface RemoteImageProps {
  /** An `imageUrl` from the API. */
  path: string | null;
  /** The pixel width to request from the server. */
  width?: ImageWidth;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** A decorative picture over a placeholder, which shows when the picture is missing or not yet loaded. */
export default function RemoteImage({
  path,
  width = 160,
  style,
}: RemoteImageProps) {
  const { api } = useServices();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name="restaurant-outline" size={24} color="brandBorder" />
      {path !== null && (
        <Image
          source={api.buildImageUrl(path, width)}
          recyclingKey={path}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.brandTint,
  },
});
