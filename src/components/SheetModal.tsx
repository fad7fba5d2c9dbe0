import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { useAndroidBackPress } from '../hooks/useAndroidBackPress';
import {
  findPreloadedSheetId,
  markSheetClosing,
  setSheet,
  useSheetStore,
} from '../store/sheetStore';
import AnimatedSheet from './AnimatedSheet';

interface SheetModalProps {
  /** A tall sheet nearly fills the screen, so it slides in without first measuring its content. */
  isTall?: boolean;
  /** Must unmount this component. */
  onClose(): void;
  children: ReactNode;
}

/**
 * Slides in on mount and out on unmount. `children` render in SheetHost, one
 * commit late, so keep the state of a text input inside them.
 */
export default function SheetModal({
  isTall = false,
  onClose,
  children,
}: SheetModalProps) {
  const newId = useId();
  const [id] = useState(
    () => findPreloadedSheetId(useSheetStore.getState(), isTall) ?? newId,
  );
  const navigation = useNavigation();

  useLayoutEffect(() => {
    const element = <AnimatedSheet id={id} isTall={isTall} />;
    setSheet(id, {
      element,
      isTall,
      content: children,
      status: 'open',
      onClose,
    });
  }, [id, isTall, children, onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      markSheetClosing(id);
    };
  }, [id]);

  useAndroidBackPress(onClose);
  // The host is above every screen, including one that a link or a notification opens.
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );

  return null;
}
