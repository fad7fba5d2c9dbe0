import { memo, useState } from 'react';
import {
  IoChevronDown,
  IoChevronUp,
  IoCreateOutline,
  IoImageOutline,
} from 'react-icons/io5';
import type { MenuItem } from '../../../../core/api/menus';
import { formatCents } from '../../../../core/money';
import { formatCount } from '../../../../core/text';
import { buildImageUrl } from '../../api/client';
import { useMoveItem } from '../../api/menu';
import AvailabilitySwitch from '../../availability/AvailabilitySwitch';
import OptionToggles from '../../availability/OptionToggles';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { showErrorToast } from '../../components/toasts';
import type { ItemDialogTarget } from './item/ItemDialog';
import styles from './ItemRow.module.css';
import MoveButtons from './MoveButtons';

interface ItemRowProps {
  item: MenuItem;
  /** Within the item's category. */
  index: number;
  categoryItemCount: number;
  canEdit: boolean;
  canMove: boolean;
  onOpenItem: (target: ItemDialogTarget) => void;
}

function ItemRow({
  item,
  index,
  categoryItemCount,
  canEdit,
  canMove,
  onOpenItem,
}: ItemRowProps) {
  const move = useMoveItem(item.restaurantId);
  const [isExpanded, setIsExpanded] = useState(false);
  const options = item.modifierGroups.flatMap(group => group.options);
  const soldOutOptionCount = options.filter(option => option.soldOut).length;

  return (
    <li className={styles.row} data-sold-out={item.soldOut}>
      <div className={styles.thumbnail}>
        {item.imageUrl ? (
          <img src={buildImageUrl(item.imageUrl, 160)} alt="" loading="lazy" />
        ) : (
          <Icon icon={IoImageOutline} />
        )}
      </div>
      <div className={styles.summary}>
        <div className={styles.title}>
          <h3>{item.name}</h3>
          {soldOutOptionCount > 0 && (
            <Badge tone="warning">
              {formatCount(soldOutOptionCount, 'option')} sold out
            </Badge>
          )}
        </div>
        <p>
          <strong>{formatCents(item.priceCents)}</strong> {item.description}
        </p>
      </div>
      <div className={styles.controls}>
        {options.length > 0 && (
          <Button
            variant="ghost"
            aria-label={`Options of ${item.name}`}
            aria-expanded={isExpanded}
            onClick={() => setIsExpanded(!isExpanded)}
          >
            Options
            <Icon icon={isExpanded ? IoChevronUp : IoChevronDown} size={16} />
          </Button>
        )}
        <AvailabilitySwitch item={item} />
        {canMove && (
          <MoveButtons
            name={item.name}
            index={index}
            count={categoryItemCount}
            onMove={targetIndex =>
              move.mutate(
                { itemId: item.id, index: targetIndex },
                { onError: showErrorToast },
              )
            }
          />
        )}
        {canEdit && (
          <IconButton
            icon={IoCreateOutline}
            label={`Edit ${item.name}`}
            onClick={() => onOpenItem({ item, category: item.category })}
          />
        )}
      </div>
      {isExpanded && options.length > 0 && (
        <div className={styles.groups}>
          <p>Tap an option to mark it sold out or available.</p>
          <OptionToggles item={item} />
        </div>
      )}
    </li>
  );
}

export default memo(ItemRow);
