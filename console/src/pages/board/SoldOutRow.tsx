import { ban } from 'ionicons/icons';
import { memo } from 'react';
import type { MenuItem, ModifierOption } from '../../../../core/api/menus';
import { useUpdateItem, useUpdateOption } from '../../api/menu';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Switch from '../../components/Switch';
import { showErrorToast } from '../../components/toasts';
import styles from './SoldOut.module.css';

function OptionToggle({
  item,
  option,
}: {
  item: MenuItem;
  option: ModifierOption;
}) {
  const optionUpdate = useUpdateOption(item.restaurantId);
  const isSoldOut = optionUpdate.isPending
    ? optionUpdate.variables.soldOut
    : option.soldOut;

  function toggleSoldOut() {
    optionUpdate.mutate(
      { itemId: item.id, optionId: option.id, soldOut: !isSoldOut },
      { onError: showErrorToast },
    );
  }

  return (
    <Button
      className={styles.option}
      icon={isSoldOut ? ban : undefined}
      aria-label={`${option.name} sold out`}
      aria-pressed={isSoldOut}
      onClick={toggleSoldOut}
    >
      {option.name}
    </Button>
  );
}

function SoldOutRow({ item }: { item: MenuItem }) {
  const itemUpdate = useUpdateItem(item.restaurantId);
  const isSoldOut = itemUpdate.isPending
    ? itemUpdate.variables.changes.soldOut
    : item.soldOut;

  function setAvailable(isAvailable: boolean) {
    itemUpdate.mutate(
      { itemId: item.id, changes: { soldOut: !isAvailable } },
      { onError: showErrorToast },
    );
  }

  return (
    <li className={styles.item}>
      <div className={styles.itemHeader}>
        <h3>{item.name}</h3>
        <Switch
          label={isSoldOut ? 'Sold out' : 'Available'}
          aria-label={`${item.name} available`}
          isChecked={!isSoldOut}
          onChange={setAvailable}
        />
      </div>
      {item.modifierGroups.map(group => (
        <fieldset key={group.id} className={styles.group}>
          <legend>{group.name}</legend>
          <Row>
            {group.options.map(option => (
              <OptionToggle key={option.id} item={item} option={option} />
            ))}
          </Row>
        </fieldset>
      ))}
    </li>
  );
}

export default memo(SoldOutRow);
