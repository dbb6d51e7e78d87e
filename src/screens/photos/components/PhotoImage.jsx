import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useTheme } from '../../../context/ThemeContext';
import { useGetPhotoUriQuery } from '../../../store/photoApi';

// With 'resize', Android decodes a thumbnail at the size of its view.
const VARIANTS = {
  thumbnail: {
    resizeMode: 'cover',
    resizeMethod: 'resize',
    iconSize: 18,
    textVariant: 'axis',
  },
  full: {
    resizeMode: 'contain',
    resizeMethod: 'scale',
    iconSize: 40,
    textVariant: 'body',
  },
};

/** Fills its parent with the photo, or with its loading or error state. */
const PhotoImage = ({ photoId, variant }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: uri, isError } = useGetPhotoUriQuery(photoId);
  const [hasDecodeError, setHasDecodeError] = useState(false);
  const { resizeMode, resizeMethod, iconSize, textVariant } = VARIANTS[variant];

  if (uri && !hasDecodeError) {
    return (
      <Image
        accessibilityIgnoresInvertColors
        source={{ uri }}
        resizeMode={resizeMode}
        resizeMethod={resizeMethod}
        style={StyleSheet.absoluteFill}
        onError={() => setHasDecodeError(true)}
      />
    );
  }

  return (
    <View className="flex-1 items-center justify-center gap-1.5">
      <Icon icon={faImage} size={iconSize} color={colors.foregroundMuted} />
      {(isError || hasDecodeError) && (
        <AppText variant={textVariant} tone="secondary" className="text-center">
          {t(`photos.unavailable.${variant}`)}
        </AppText>
      )}
    </View>
  );
};

export default memo(PhotoImage);
