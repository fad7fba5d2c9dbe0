import { memo, useState } from 'react';
import {
  DIETARY_TAG_LABELS,
  DIETARY_TAGS,
  type DietaryTag,
} from '../../core/dietary';
import { useDeferredTail } from '../hooks/useDeferredTail';
import { toggleDietaryTag, useFilterStore } from '../store/filterStore';
import Chip from './Chip';
import { VISIBLE_CHIP_COUNT } from './ChipRow';

/** The dietary filter, shared by Home, Search and Menu. Place it in a ChipRow. */
function DietaryChips({
  tags = DIETARY_TAGS,
}: {
  tags?: readonly DietaryTag[];
}) {
  const selectedTags = useFilterStore(state => state.dietaryTags);
  // A filter chosen on another screen comes first, or it could hide dishes from off screen.
  const [initialTags] = useState(selectedTags);
  const sortedTags = [...new Set([...initialTags, ...tags])];
  return useDeferredTail(sortedTags, VISIBLE_CHIP_COUNT).map(tag => (
    <Chip
      key={tag}
      label={DIETARY_TAG_LABELS[tag]}
      selected={selectedTags.includes(tag)}
      onPress={() => toggleDietaryTag(tag)}
    />
  ));
}

export default memo(DietaryChips);
