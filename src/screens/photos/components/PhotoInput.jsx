import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import FormField from '../../../components/FormField';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import AddPhotoSheet from './AddPhotoSheet';
import PhotoStrip from './PhotoStrip';

const MAX_PHOTO_COUNT = 10;

/**
 * A controlled list of photo ids. A picked photo is stored at once without an
 * owner, and the command that saves the form assigns one. `children` is an
 * optional input beside the camera button, and `addLabel` names that button.
 */
const PhotoInput = ({
  label,
  addLabel,
  photoIds,
  onChange,
  error,
  children,
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isAdding, setIsAdding] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - photoIds.length;
  const isFull = remainingCount <= 0;

  return (
    <FormField
      label={label}
      error={error}
      hint={isFull && t('photos.limitReached', { count: MAX_PHOTO_COUNT })}
    >
      <View className="gap-3">
        <View className="flex-row gap-2">
          {children && <View className="flex-1">{children}</View>}
          <Touchable
            label={addLabel ?? t('photos.add')}
            disabled={isFull}
            className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-2xl bg-surfaceVariant ${children ? 'max-h-[78px] w-[76px]' : 'flex-1 px-4'}`}
            onPress={() => setIsAdding(true)}
          >
            <Icon
              icon={faCamera}
              size={20}
              color={colors.foregroundSecondary}
            />
            {!children && (
              <AppText variant="label" tone="secondary" className="shrink">
                {t('photos.add')}
              </AppText>
            )}
          </Touchable>
        </View>
        <PhotoStrip
          photoIds={photoIds}
          onRemove={removedId =>
            onChange(photoIds.filter(id => id !== removedId))
          }
        />
      </View>
      {isAdding && (
        <AddPhotoSheet
          maxCount={remainingCount}
          onAdd={addedIds => onChange([...photoIds, ...addedIds])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </FormField>
  );
};

export default PhotoInput;
