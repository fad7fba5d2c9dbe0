import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import IconButton from './IconButton';

interface BackButtonProps {
  variant?: 'plain' | 'raised';
  /** Defaults to leaving the screen. */
  onPress?(): void;
}

export default function BackButton({ variant, onPress }: BackButtonProps) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Platform.OS === 'ios' ? 'chevron-back' : 'arrow-back'}
      label="Back"
      variant={variant}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
