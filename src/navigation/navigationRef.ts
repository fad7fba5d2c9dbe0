import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import type { RootStackParamList } from '../types/navigation';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Closes every detail screen and shows the Eat tab. */
export function returnToHome(): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Eat' }));
}
