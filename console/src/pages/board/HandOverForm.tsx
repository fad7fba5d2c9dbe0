import { type SyntheticEvent, useEffect, useRef, useState } from 'react';
import { IoQrCodeOutline } from 'react-icons/io5';
import type { Order } from '../../../../core/api/orders';
import { OPEN_STATUSES } from '../../../../core/orderStatus';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import { showToast } from '../../components/toasts';
import { useKitchen } from '../../kitchen/useKitchen';
import styles from './Board.module.css';
import ScannerDialog from './ScannerDialog';

const MAX_INPUT_LENGTH = 16;

interface HandOverFormProps {
  onOrderFound: (order: Order) => void;
}

export default function HandOverForm({ onOrderFound }: HandOverFormProps) {
  const ordersById = useKitchen(state => state.ordersById);
  const inputRef = useRef<HTMLInputElement>(null);
  const [typedCode, setTypedCode] = useState('');
  const [isScannerOpen, setIsScannerOpen] = useState(false);

  // A keyboard-wedge scanner types the code and Enter wherever the focus is, which could press a button.
  // While a modal dialog is open the field is inert, and focus() has no effect.
  useEffect(() => {
    function redirectTyping({ key, ctrlKey, metaKey, altKey }: KeyboardEvent) {
      const input = inputRef.current;
      if (
        input &&
        input !== document.activeElement &&
        /^[a-z0-9]$/i.test(key) &&
        !(ctrlKey || metaKey || altKey)
      ) {
        input.focus();
        input.setSelectionRange(0, input.value.length);
      }
    }
    document.addEventListener('keydown', redirectTyping);
    return () => document.removeEventListener('keydown', redirectTyping);
  }, []);

  function findOrder(text: string) {
    const pickupCode = text
      .replace(/[^a-z0-9]/gi, '')
      .toUpperCase()
      .slice(0, MAX_INPUT_LENGTH);
    const match = [...ordersById.values()].find(
      order =>
        order.pickupCode === pickupCode && OPEN_STATUSES.includes(order.status),
    );
    setTypedCode('');
    setIsScannerOpen(false);
    if (match) {
      onOrderFound(match);
    } else {
      showToast(
        `No open order has the code ${pickupCode}. Check it, or look in History.`,
        'error',
      );
    }
  }

  function handleSubmit(event: SyntheticEvent) {
    event.preventDefault();
    if (typedCode.trim()) {
      findOrder(typedCode);
    } else {
      inputRef.current?.focus();
    }
  }

  return (
    <form className={styles.handOver} onSubmit={handleSubmit}>
      <TextField
        ref={inputRef}
        label="Pickup code"
        isLabelHidden
        placeholder="Type or scan code"
        autoComplete="off"
        autoCapitalize="characters"
        spellCheck={false}
        maxLength={MAX_INPUT_LENGTH}
        value={typedCode}
        onChange={event => setTypedCode(event.target.value)}
      />
      <Button type="submit">Find</Button>
      <IconButton
        variant="secondary"
        icon={IoQrCodeOutline}
        label="Scan with the camera"
        onClick={() => setIsScannerOpen(true)}
      />
      {isScannerOpen && (
        <ScannerDialog
          onScan={findOrder}
          onClose={() => setIsScannerOpen(false)}
        />
      )}
    </form>
  );
}
