import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DayBar from '../../../components/DayBar';
import IconButton from '../../../components/IconButton';
import { useDevice } from '../../../context/DeviceContext';
import { useTheme } from '../../../context/ThemeContext';
import { DAY_MS } from '../../../domain/durations';
import { addDays } from '../../../domain/localTime';
import { formatDuration } from '../../../localization/formatDuration';
import { getDayBarSegments } from '../../../utils/getDayBarSegments';
import DayPartTotals from './DayPartTotals';

/** `children` are drawn over the 24-hour bar. */
const DayOverviewCard = ({ dayModel: { day, slices, catalog }, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const theme = useTheme();
  const { todayDate } = useDevice();
  const dayLengthMs = day.endAt - day.startAt;

  const handleMove = dayCount =>
    navigation.setParams({ date: addDays(day.date, dayCount) });

  return (
    <Card style={{ paddingTop: 4, paddingBottom: 12 }}>
      <View className="-mx-3.5 flex-row items-center">
        <IconButton
          icon={faChevronLeft}
          variant="plain"
          label={t('day.previous')}
          onPress={() => handleMove(-1)}
        />
        <View className="flex-1">
          <DayBar
            height={14}
            segments={getDayBarSegments(slices, catalog, theme)}
          >
            {children}
          </DayBar>
        </View>
        <IconButton
          icon={faChevronRight}
          variant="plain"
          label={t('day.next')}
          disabled={day.date >= todayDate}
          onPress={() => handleMove(1)}
        />
      </View>
      <DayPartTotals slices={slices} />
      {dayLengthMs !== DAY_MS && (
        <AppText variant="axis" tone="muted" className="mt-1.5 text-center">
          {t(dayLengthMs < DAY_MS ? 'day.shortDay' : 'day.longDay', {
            duration: formatDuration(dayLengthMs),
          })}
        </AppText>
      )}
    </Card>
  );
};

export default DayOverviewCard;
