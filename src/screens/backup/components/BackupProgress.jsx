import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { useTheme } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getArcPath } from '../../../utils/getArcPath';

const RING = { size: 168, radius: 46, strokeWidth: 7 };
// The system's dialog is open during these, and has its own Cancel button.
const DIALOG_STAGES = ['picking', 'saving'];

const BackupProgress = ({ progress, onCancel }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { stage, percent, isCancelling } = progress;
  const title = t(`backup.stages.${stage}.title`);
  useAnnouncement(title);

  return (
    <>
      <View className="grow items-center justify-center gap-2 px-4 py-6">
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent ?? 0}
          className="mb-5"
        >
          <Svg
            width={RING.size}
            height={RING.size}
            viewBox="-50 -50 100 100"
            fill="none"
          >
            <Circle
              r={RING.radius}
              stroke={colors.primaryContainer}
              strokeWidth={RING.strokeWidth}
            />
            {percent > 0 && (
              <Path
                d={getArcPath(RING.radius, 0, percent / 100)}
                stroke={colors.primary}
                strokeWidth={RING.strokeWidth}
                strokeLinecap="round"
              />
            )}
          </Svg>
          <View className="absolute inset-0 items-center justify-center">
            {percent === null ? (
              <ActivityIndicator
                aria-hidden
                size="large"
                color={colors.primary}
              />
            ) : (
              <AppText isTabular variant="screenTitle">
                {t('backup.percent', { percent })}
              </AppText>
            )}
          </View>
        </View>
        <AppText variant="headline" className="text-center">
          {title}
        </AppText>
        <AppText tone="secondary" className="min-h-[44px] text-center">
          {t(`backup.stages.${stage}.message`)}
        </AppText>
      </View>
      <Button
        title={t('common.cancel')}
        variant="secondary"
        isBusy={isCancelling}
        disabled={DIALOG_STAGES.includes(stage)}
        onPress={onCancel}
      />
    </>
  );
};

export default BackupProgress;
