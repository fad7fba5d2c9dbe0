import { useState } from 'react';
import SheetPreloader from '../../components/SheetPreloader';
import type { RepricedLine } from '../../hooks/useCartSummary';
import { useDeferredTail } from '../../hooks/useDeferredTail';
import { updateCartLine } from '../../store/cartStore';
import ItemSheet from '../menu/ItemSheet';
import CartLineRow from './CartLineRow';

const VISIBLE_LINE_COUNT = 6;

export default function CartLines({ lines }: { lines: RepricedLine[] }) {
  const [editedLineId, setEditedLineId] = useState<string | null>(null);
  const editedLine = lines.find(({ id }) => id === editedLineId);
  const renderedLines = useDeferredTail(lines, VISIBLE_LINE_COUNT);

  return (
    <>
      {renderedLines.map(line => (
        <CartLineRow key={line.id} line={line} onEdit={setEditedLineId} />
      ))}
      <SheetPreloader isTall />
      {editedLine?.item && (
        <ItemSheet
          item={editedLine.item}
          editedLine={editedLine}
          onSubmit={line => {
            updateCartLine(editedLine.id, line);
            setEditedLineId(null);
            return true;
          }}
          onClose={() => setEditedLineId(null)}
        />
      )}
    </>
  );
}
