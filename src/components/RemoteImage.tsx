import { Image } from 'expo-image';
import { memo, useState } from 'react';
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

/** A decorative picture on a tint, with an icon if the picture is missing or fails to load. */
function RemoteImage({ path, width = 160, style }: RemoteImageProps) {
  const { api } = useServices();
  const [failedPath, setFailedPath] = useState<string>();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {(path === null || path === failedPath) && (
        <Icon name="restaurant-outline" size={24} color="brandBorder" />
      )}
      {path !== null && (
        <Image
          source={api.buildImageUrl(path, width)}
          recyclingKey={path}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="memory-disk"
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export default memo(RemoteImage);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.brandTint,
  },
});
