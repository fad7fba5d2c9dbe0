import 'react-native';

// Supported only by react-native-web.
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
    onKeyDownCapture?(event: { nativeEvent: { key: string } }): void;
  }

  interface ViewStyle {
    contain?: 'strict';
    contentVisibility?: 'hidden';
  }
}
