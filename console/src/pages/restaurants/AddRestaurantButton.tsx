import { useState } from 'react';
import { IoAdd } from 'react-icons/io5';
import type { Airport } from '../../../../core/api/airports';
import Button from '../../components/Button';
import RestaurantDialog from './RestaurantDialog';

export default function AddRestaurantButton({
  airports,
}: {
  airports: Airport[];
}) {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Button variant="primary" icon={IoAdd} onClick={() => setIsAdding(true)}>
        Add restaurant
      </Button>
      {isAdding && (
        <RestaurantDialog
          airports={airports}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
