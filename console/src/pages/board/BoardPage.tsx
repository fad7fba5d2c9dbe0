import { useEffect, useState } from 'react';
import { IoVolumeHighOutline, IoVolumeMuteOutline } from 'react-icons/io5';
import DocumentTitle from '../../components/DocumentTitle';
import IconButton from '../../components/IconButton';
import { muteSound, unmuteSound, useIsSoundOn } from '../../kitchen/sound';
import EndOrderDialog from '../../orders/EndOrderDialog';
import OrderDialog from '../../orders/OrderDialog';
import styles from './Board.module.css';
import BoardColumns from './BoardColumns';
import { handleArrowKey, recoverLostFocus } from './cardFocus';
import HandOverForm from './HandOverForm';
import type { OrderSelection } from './OrderCard';
import RushControls from './RushControls';

export default function BoardPage() {
  const isSoundOn = useIsSoundOn();
  const [selection, setSelection] = useState<OrderSelection | null>(null);

  useEffect(() => {
    document.addEventListener('keydown', handleArrowKey);
    return () => document.removeEventListener('keydown', handleArrowKey);
  }, []);
  useEffect(() => (selection ? recoverLostFocus : undefined), [selection]);

  // A slow request may ask to close its dialog after another one has been opened.
  function closeDialog() {
    setSelection(currentSelection =>
      currentSelection === selection ? null : currentSelection,
    );
  }

  return (
    <div className={styles.page}>
      <DocumentTitle title="Board" />
      <h1 className="visually-hidden">Kitchen board</h1>
      <div className={styles.toolbar}>
        <RushControls />
        <HandOverForm
          onOrderFound={order => setSelection({ order, intent: 'handOver' })}
        />
        <IconButton
          variant="secondary"
          icon={isSoundOn ? IoVolumeHighOutline : IoVolumeMuteOutline}
          label={isSoundOn ? 'Mute' : 'Unmute'}
          onClick={isSoundOn ? muteSound : unmuteSound}
        />
      </div>
      <BoardColumns onSelect={setSelection} />
      <p className={styles.keyboardHint}>
        Arrow keys move between orders. Type a pickup code to hand one over.
      </p>
      {selection?.intent === 'reject' && (
        <EndOrderDialog order={selection.order} onClose={closeDialog} />
      )}
      {selection && selection.intent !== 'reject' && (
        <OrderDialog
          initialOrder={selection.order}
          isHandOver={selection.intent === 'handOver'}
          onClose={closeDialog}
        />
      )}
    </div>
  );
}
