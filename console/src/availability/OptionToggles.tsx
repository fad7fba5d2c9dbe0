import { IoBan } from 'react-icons/io5';
import type { MenuItem, ModifierOption } from '../../../core/api/menus';
import { useUpdateOption } from '../api/menu';
import Button from '../components/Button';
import Row from '../components/Row';
import { showErrorToast } from '../components/toasts';
import styles from './OptionToggles.module.css';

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
      icon={isSoldOut ? IoBan : undefined}
      aria-label={`${option.name} sold out`}
      aria-pressed={isSoldOut}
      onClick={toggleSoldOut}
    >
      {option.name}
    </Button>
  );
}

export default function OptionToggles({ item }: { item: MenuItem }) {
  return item.modifierGroups.map(group => (
    <fieldset key={group.id} className={styles.group}>
      <legend>{group.name}</legend>
      <Row>
        {group.options.map(option => (
          <OptionToggle key={option.id} item={item} option={option} />
        ))}
      </Row>
    </fieldset>
  ));
}
