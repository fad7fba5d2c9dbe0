import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { requestConfirmation } from '../components/ConfirmDialog';

/** Asks before the screen is left while `hasUnsavedChanges` is true. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: "They haven't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
