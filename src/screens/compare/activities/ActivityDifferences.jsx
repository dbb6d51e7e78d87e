import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { useTranslation } from 'react-i18next';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useFormatters } from '../../../context/DeviceContext';
import { formatDuration } from '../../../localization/formatDuration';
import NoDifferencesNotice from '../components/NoDifferencesNotice';
import {
  describeDayCounts,
  describeStarts,
  describeTotals,
} from './activityTexts';

const ActivityDifferences = ({ comparison, activities }) => {
  const { t } = useTranslation();
  const { formatMinuteOfDay } = useFormatters();
  const { sides, measure, hasMixedMeasures } = comparison;
  const [activityA, activityB] = activities;

  if (activityA.id === activityB.id) {
    return <NoDifferencesNotice reason="sameActivity" />;
  }
  if (sides.every(side => side.dayCount === 0)) {
    return <NoDifferencesNotice reason="emptyRange" />;
  }

  const formatTotal = ({ total }) =>
    measure === 'count' ? total : formatDuration(total);

  const formatStart = ({ medianStartMinute }) =>
    medianStartMinute === null
      ? t('compare.activities.start.none')
      : formatMinuteOfDay(medianStartMinute);

  const formatValues = (valueName, formatSide) => {
    const [first, second] = sides.map(formatSide);
    return t(`compare.activities.values.${valueName}`, { first, second });
  };

  return (
    <Section
      title={t('compare.activities.differences')}
      footnote={hasMixedMeasures && t('compare.activities.mixedMeasures')}
    >
      <ListCard>
        <ListRow
          icon={faScaleBalanced}
          title={describeTotals(comparison, activities)}
          subtitle={formatValues(measure, formatTotal)}
        />
        <ListRow
          icon={faCalendarCheck}
          title={describeDayCounts(comparison, activities)}
          subtitle={formatValues('dayCount', side => side.dayCount)}
        />
        <ListRow
          icon={faClock}
          title={describeStarts(comparison, activities)}
          subtitle={formatValues('start', formatStart)}
        />
      </ListCard>
    </Section>
  );
};

export default ActivityDifferences;
