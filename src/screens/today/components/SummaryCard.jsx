import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DayAxis from '../../../components/DayAxis';
import DisclosureIcon from '../../../components/DisclosureIcon';
import Touchable from '../../../components/Touchable';
import { summarizeSlices } from '../../../domain/dayTotals';
import { formatDayTotal } from '../formatDayTotal';
import SummaryTimeline from './SummaryTimeline';

const SummaryCard = ({ date, slices, catalog, now }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { totalMs, momentCount } = summarizeSlices(slices);
  const total = formatDayTotal(totalMs);
  const caption = t('today.summary.caption', { count: momentCount });

  return (
    <Touchable
      label={t('today.summary.open')}
      accessibilityValue={{ text: `${total} ${caption}` }}
      onPress={() => navigation.navigate('Day', { date })}
    >
      <Card className="gap-1.5">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <AppText variant="figure">{total}</AppText>
            <AppText variant="caption" tone="muted">
              {caption}
            </AppText>
          </View>
          <DisclosureIcon />
        </View>
        <SummaryTimeline
          date={date}
          slices={slices}
          catalog={catalog}
          now={now}
        />
        <DayAxis />
      </Card>
    </Touchable>
  );
};

export default SummaryCard;
