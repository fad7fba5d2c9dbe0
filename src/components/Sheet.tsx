import SheetContent, { type SheetContentProps } from './SheetContent';
import SheetModal from './SheetModal';

interface SheetProps extends SheetContentProps {
  /** `onClose` must set it to false. */
  visible: boolean;
}

/** A modal bottom sheet, as tall as its content. */
export default function Sheet({ visible, ...contentProps }: SheetProps) {
  if (!visible) {
    return null;
  }
  return (
    <SheetModal onClose={contentProps.onClose}>
      <SheetContent {...contentProps} />
    </SheetModal>
  );
}
