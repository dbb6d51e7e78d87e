import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { memo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/Card';
import FormTextField from '../../../components/FormTextField';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import Touchable from '../../../components/Touchable';
import { GROUP_ICONS } from '../../../constants/groupIcons';
import ColorPicker from './ColorPicker';
import IconPickerSheet from './IconPickerSheet';

const GroupIdentityCard = ({ control }) => {
  const { t } = useTranslation();
  const { field: color } = useController({ control, name: 'color' });
  const { field: icon } = useController({ control, name: 'icon' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Card className="gap-3">
      <View className="flex-row items-start gap-3">
        <Touchable
          label={t('groupEditor.changeIcon')}
          accessibilityHint={t(`groupIcons.${icon.value}`)}
          onPress={() => setIsPickerOpen(true)}
        >
          <IconTile
            icon={GROUP_ICONS[icon.value]}
            color={color.value}
            size={50}
          />
          <View className="absolute -bottom-1.5 -right-1.5 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-surface bg-surfaceVariant">
            <Icon icon={faPen} size={9} />
          </View>
        </Touchable>
        <FormTextField
          control={control}
          name="name"
          label={t('groupEditor.name')}
          isLabelHidden
          placeholder={t('groupEditor.name')}
          className="flex-1"
        />
      </View>
      <ColorPicker value={color.value} onChange={color.onChange} />
      {isPickerOpen && (
        <IconPickerSheet
          color={color.value}
          value={icon.value}
          onChange={icon.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
};

export default memo(GroupIdentityCard);
