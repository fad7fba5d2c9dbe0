import { useState } from 'react';
import { IoAdd, IoCreateOutline } from 'react-icons/io5';
import { formatCount } from '../../../../core/text';
import { useUpdateCategory } from '../../api/menu';
import IconButton from '../../components/IconButton';
import { showErrorToast } from '../../components/toasts';
import { useCurrentRestaurant } from '../../shell/useCurrentRestaurant';
import CategoryDialog from './CategoryDialog';
import styles from './Menu.module.css';
import MoveButtons from './MoveButtons';

interface CategoryHeaderProps {
  name: string;
  itemCount: number;
  index: number;
  categoryCount: number;
  canEdit: boolean;
  onAddItem: () => void;
}

export default function CategoryHeader({
  name,
  itemCount,
  index,
  categoryCount,
  canEdit,
  onAddItem,
}: CategoryHeaderProps) {
  const update = useUpdateCategory(useCurrentRestaurant().restaurant.id);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <div className={styles.sectionHeader}>
      <div className={styles.sectionTitle}>
        <h2>{name}</h2>
        <p>{formatCount(itemCount, 'item')}</p>
      </div>
      {canEdit && (
        <>
          <IconButton
            icon={IoAdd}
            label={`Add to ${name}`}
            onClick={onAddItem}
          />
          <MoveButtons
            name={`category ${name}`}
            index={index}
            count={categoryCount}
            onMove={targetIndex =>
              update.mutate(
                { name, changes: { index: targetIndex } },
                { onError: showErrorToast },
              )
            }
          />
          <IconButton
            icon={IoCreateOutline}
            label={`Edit category ${name}`}
            onClick={() => setIsEditing(true)}
          />
        </>
      )}
      {isEditing && (
        <CategoryDialog
          name={name}
          itemCount={itemCount}
          onClose={() => setIsEditing(false)}
        />
      )}
    </div>
  );
}
