import type { IconType } from 'react-icons';
import { IoArrowDown, IoArrowUp } from 'react-icons/io5';
import IconButton from '../../components/IconButton';
import styles from './Menu.module.css';

interface MoveButtonsProps {
  name: string;
  index: number;
  count: number;
  onMove: (targetIndex: number) => void;
}

export default function MoveButtons({
  name,
  index,
  count,
  onMove,
}: MoveButtonsProps) {
  function renderButton(
    direction: string,
    icon: IconType,
    targetIndex: number,
  ) {
    const isInRange = targetIndex >= 0 && targetIndex < count;
    // Unlike `disabled`, aria-disabled keeps keyboard focus when a move reaches the end.
    return (
      <IconButton
        icon={icon}
        label={`Move ${name} ${direction}`}
        aria-disabled={!isInRange}
        onClick={isInRange ? () => onMove(targetIndex) : undefined}
      />
    );
  }

  return (
    <div className={styles.moveButtons}>
      {renderButton('up', IoArrowUp, index - 1)}
      {renderButton('down', IoArrowDown, index + 1)}
    </div>
  );
}
