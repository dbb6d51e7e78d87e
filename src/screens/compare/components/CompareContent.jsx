import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MedicalDisclaimer from '../../../components/MedicalDisclaimer';
import SegmentedControl from '../../../components/SegmentedControl';
import { useChartRange } from '../../insights/hooks/useChartRange';
import TwoActivitiesMode from '../activities/TwoActivitiesMode';
import TwoDaysMode from '../days/TwoDaysMode';

const MODES = ['days', 'activities'];

/** Holds the selections of both modes, so that each survives a mode change. */
const CompareContent = ({ onDifferenceSelect }) => {
  const { t } = useTranslation();
  const [mode, setMode] = useState('days');
  // A null selection resolves to its default.
  const [daySelection, setDaySelection] = useState({
    dates: null,
    activityId: null,
  });
  const [activityIds, setActivityIds] = useState([null, null]);
  const chartRange = useChartRange();

  return (
    <>
      <SegmentedControl
        label={t('compare.modeLabel')}
        options={MODES}
        getTitle={option => t(`compare.modes.${option}`)}
        value={mode}
        onChange={setMode}
      />
      {mode === 'days' ? (
        <TwoDaysMode
          selection={daySelection}
          onSelectionChange={setDaySelection}
          onDifferenceSelect={onDifferenceSelect}
        />
      ) : (
        <TwoActivitiesMode
          chartRange={chartRange}
          pickedIds={activityIds}
          onPickedIdsChange={setActivityIds}
        />
      )}
      <MedicalDisclaimer />
    </>
  );
};

export default CompareContent;
