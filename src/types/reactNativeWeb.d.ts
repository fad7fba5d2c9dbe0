import 'react-native';

declare module 'react-native' {
  interface ViewStyle {
    /** Supported only by react-native-web. */
    visibility?: 'hidden' | 'visible';
  }
}
