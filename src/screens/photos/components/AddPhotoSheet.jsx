import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import FormField from '../../../components/FormField';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { getErrorMessage } from '../../../localization/getErrorMessage';
import { addPhotos } from '../../../store/addPhotos';

/**
 * Stays open while photos are stored, so that the form behind it cannot be saved
 * without them.
 */
const AddPhotoSheet = ({ maxCount, onAdd, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { linking } = useServices();
  const { colors } = useTheme();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);

  const handlePick = async source => {
    setIsBusy(true);
    setError(null);
    const result = await dispatch(addPhotos({ source, maxCount }));
    setIsBusy(false);
    setError(result.error);
    if (result.photoIds.length > 0) {
      onAdd(result.photoIds);
      if (result.error === null) {
        onClose();
      }
    }
  };

  const handleClose = () => {
    if (!isBusy) {
      onClose();
    }
  };

  return (
    <Sheet
      title={t('photos.add')}
      canSwipeToClose={!isBusy}
      onClose={handleClose}
    >
      <FormField
        hint={t('photos.privacyHint')}
        error={error && getErrorMessage(error)}
      >
        {isBusy ? (
          <View
            accessible
            role="progressbar"
            aria-label={t('photos.adding')}
            className="min-h-[117px] items-center justify-center gap-3"
          >
            <ActivityIndicator aria-hidden color={colors.primary} />
            <AppText variant="label">{t('photos.adding')}</AppText>
          </View>
        ) : (
          <View>
            <ListRow
              icon={faCamera}
              title={t('photos.camera')}
              onPress={() => handlePick('camera')}
            />
            <Divider />
            <ListRow
              icon={faImages}
              color="blue"
              title={t('photos.library')}
              subtitle={t('photos.libraryLimit', { count: maxCount })}
              onPress={() => handlePick('library')}
            />
          </View>
        )}
      </FormField>
      {error?.code === 'PHOTO_ACCESS_DENIED' && (
        <Button
          title={t('common.openSettings')}
          variant="secondary"
          onPress={() => linking.openSystemSettings()}
        />
      )}
    </Sheet>
  );
};

export default AddPhotoSheet;
