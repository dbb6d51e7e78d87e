import { View } from 'react-native';
import AppText from './AppText';
import Touchable from './Touchable';

// At a width of 320, the longest title does not fit one of four equal segments.
const MAX_EQUAL_SEGMENT_COUNT = 3;

/** Selects one of the strings in `options`. `getTitle(option)` returns its text. */
const SegmentedControl = ({ label, options, getTitle, value, onChange }) => (
  <View
    role="radiogroup"
    aria-label={label}
    className="flex-row rounded-full bg-surfaceVariant px-1"
  >
    {options.map(option => {
      const isSelected = option === value;
      const title = getTitle(option);
      return (
        <Touchable
          key={option}
          role="radio"
          label={title}
          aria-checked={isSelected}
          className={`min-h-[44px] flex-row py-1 ${options.length > MAX_EQUAL_SEGMENT_COUNT ? 'shrink grow' : 'flex-1'}`}
          onPress={() => onChange(option)}
        >
          <View
            className={`shrink grow justify-center rounded-full py-1 ${isSelected ? 'bg-surface' : 'bg-surfaceVariant'}`}
          >
            <AppText
              variant="label"
              weight={isSelected ? 'bold' : 'medium'}
              tone={isSelected ? 'foreground' : 'secondary'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {title}
            </AppText>
          </View>
        </Touchable>
      );
    })}
  </View>
);

export default SegmentedControl;
