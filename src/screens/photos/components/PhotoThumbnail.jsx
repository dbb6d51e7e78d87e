import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import PhotoImage from './PhotoImage';

/**
 * `position` starts at 1. With `onRemove` the thumbnail is larger, so that the touch
 * target of the remove button stays clear of its centre.
 */
const PhotoThumbnail = ({ photoId, position, onOpen, onRemove }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      className={`pr-2 pt-2 ${onRemove ? 'w-[33.3%] max-w-[132px]' : 'w-20'}`}
    >
      <Touchable
        label={t('photos.view', { position })}
        className="aspect-square w-full overflow-hidden rounded-2xl bg-surfaceVariant"
        onPress={onOpen}
      >
        <PhotoImage photoId={photoId} variant="thumbnail" />
      </Touchable>
      {onRemove && (
        <Touchable
          label={t('photos.remove', { position })}
          className="absolute right-0 top-0 h-11 w-11 items-end"
          onPress={() => onRemove(photoId)}
        >
          <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-surface bg-foreground">
            <Icon icon={faXmark} size={12} color={colors.surface} />
          </View>
        </Touchable>
      )}
    </View>
  );
};

export default PhotoThumbnail;
