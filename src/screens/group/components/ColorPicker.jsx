import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { ACCENT_COLORS } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';

const ColorPicker = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { colors, getAccent } = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={t('groupEditor.color')}
      className="-mb-1 flex-row flex-wrap"
    >
      {Object.entries(ACCENT_COLORS).map(([name, { light }]) => {
        const isSelected = light === value;
        const { color } = getAccent(name);
        return (
          <Touchable
            key={name}
            role="radio"
            label={t(`groupColors.${name}`)}
            aria-checked={isSelected}
            className="h-11 w-[19.99%] items-center justify-center"
            onPress={() => onChange(light)}
          >
            <View
              className="rounded-full border-2 p-0.5"
              style={{ borderColor: isSelected ? color : colors.surface }}
            >
              <View
                className="h-8 w-8 items-center justify-center rounded-full"
                style={{ backgroundColor: color }}
              >
                {isSelected && (
                  <Icon icon={faCheck} size={13} color={colors.onPrimary} />
                )}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default ColorPicker;
