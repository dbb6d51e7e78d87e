import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Overlay from '../../../components/Overlay';
import { ThemeProvider } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useBottomInset } from '../../../hooks/useBottomInset';
import PhotoImage from './PhotoImage';
import ZoomableView from './ZoomableView';

/** Shows `photoIds[index]` in full screen, dark in both themes. */
const PhotoViewer = ({ photoIds, index, onIndexChange, onClose }) => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const title = t('photos.position', {
    position: index + 1,
    total: photoIds.length,
  });
  useAnnouncement(title);

  const canStep = step => photoIds[index + step] !== undefined;

  const handleStep = step => {
    if (canStep(step)) {
      onIndexChange(index + step);
    }
  };

  return (
    <Overlay label={t('photos.viewer')} onClose={onClose}>
      <ThemeProvider appearance="dark">
        <View
          className="flex-1"
          style={{ paddingTop: top, paddingBottom: bottomInset }}
        >
          <View className="flex-row items-center justify-between gap-3 py-3 pl-5 pr-4">
            <AppText role="heading" variant="title" className="shrink">
              {title}
            </AppText>
            <IconButton
              icon={faXmark}
              label={t('photos.closeViewer')}
              onPress={onClose}
            />
          </View>
          <ZoomableView
            key={photoIds[index]}
            label={title}
            onSwipe={handleStep}
          >
            <PhotoImage photoId={photoIds[index]} variant="full" />
          </ZoomableView>
          <View className="min-h-[56px] flex-row justify-center gap-4 pt-3">
            {photoIds.length > 1 && (
              <>
                <IconButton
                  icon={faChevronLeft}
                  label={t('photos.previous')}
                  disabled={!canStep(-1)}
                  onPress={() => handleStep(-1)}
                />
                <IconButton
                  icon={faChevronRight}
                  label={t('photos.next')}
                  disabled={!canStep(1)}
                  onPress={() => handleStep(1)}
                />
              </>
            )}
          </View>
        </View>
      </ThemeProvider>
    </Overlay>
  );
};

export default PhotoViewer;
