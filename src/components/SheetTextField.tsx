import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { memo } from 'react';
import { Platform, TextInput } from 'react-native';
import TextField, { type TextFieldProps } from './TextField';

// BottomSheetTextInput calls TextInput.State.currentlyFocusedInput, which react-native-web lacks.
const InputComponent = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

/** A TextField for use inside Sheet, which then stays above the keyboard. */
function SheetTextField(props: TextFieldProps) {
  return <TextField {...props} InputComponent={InputComponent} />;
}

export default memo(SheetTextField);
