import SheetContent, { type SheetContentProps } from './SheetContent';
import SheetModal from './SheetModal';

/** A modal bottom sheet, as tall as its content. Open while mounted. */
export default function Sheet(props: SheetContentProps) {
  return (
    <SheetModal onClose={props.onClose}>
      <SheetContent {...props} />
    </SheetModal>
  );
}
