import 'react-native';

// Supported only by react-native-web.
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
  }

  interface ViewStyle {
    visibility?: 'hidden' | 'visible';
  }
}
