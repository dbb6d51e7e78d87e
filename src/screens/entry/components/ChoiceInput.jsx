import { useState } from 'react';
import Chip from '../../../components/Chip';
import ChipGroup from '../../../components/ChipGroup';
import { isActive } from '../../../domain/catalog';

/** A tap on the selected option clears it. */
const ChoiceInput = ({ field, input, error, onChange }) => {
  // A removed option stays available to the entries that already have it.
  const [initialOptionId] = useState(input);
  const options = field.options.filter(
    option => isActive(option) || option.id === initialOptionId,
  );

  return (
    <ChipGroup label={field.label} error={error}>
      {options.map(option => (
        <Chip
          key={option.id}
          title={option.label}
          isSelected={option.id === input}
          onPress={() => onChange(option.id === input ? null : option.id)}
        />
      ))}
    </ChipGroup>
  );
};

export default ChoiceInput;
