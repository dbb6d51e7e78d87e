import {
  replaceWallTimePart,
  splitWallTime,
} from '../../test/fakes/wallTimeText';

const Picker = ({
  label,
  mode,
  value,
  maximumValue,
  colorScheme,
  onChange,
}) => {
  const handleChange = ({ target }) => {
    if (target.validity.valid) {
      onChange(replaceWallTimePart(value, mode, target.value));
    }
  };

  return (
    <input
      required
      className="date-time-input"
      aria-label={label}
      type={mode}
      defaultValue={splitWallTime(value)[mode]}
      max={
        mode === 'date' && maximumValue
          ? splitWallTime(maximumValue).date
          : undefined
      }
      style={{ colorScheme }}
      onChange={handleChange}
    />
  );
};

export const createBrowserDateTimePicker = () => ({ Picker, isDialog: false });
