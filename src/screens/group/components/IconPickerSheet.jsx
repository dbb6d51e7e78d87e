import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import Sheet from '../../../components/Sheet';
import Touchable from '../../../components/Touchable';
import { GROUP_ICONS } from '../../../constants/groupIcons';

const IconPickerSheet = ({ color, value, onChange, onClose }) => {
  const { t } = useTranslation();

  const handleSelect = iconName => {
    onChange(iconName);
    onClose();
  };

  return (
    <Sheet title={t('groupEditor.chooseIcon')} onClose={onClose}>
      <View
        role="radiogroup"
        aria-label={t('groupEditor.icon')}
        className="flex-row flex-wrap gap-y-3"
      >
        {Object.entries(GROUP_ICONS).map(([iconName, icon]) => (
          <Touchable
            key={iconName}
            role="radio"
            label={t(`groupIcons.${iconName}`)}
            aria-checked={iconName === value}
            // At some screen widths, Yoga rounds five times 20% to more than a row.
            className="w-[19.99%] items-center gap-1"
            onPress={() => handleSelect(iconName)}
          >
            <IconTile
              icon={icon}
              color={color}
              size={46}
              isFilled={iconName === value}
            />
            <AppText variant="axis" tone="secondary" className="text-center">
              {t(`groupIcons.${iconName}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
};

export default IconPickerSheet;
