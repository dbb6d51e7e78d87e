import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { faEquals } from '@fortawesome/free-solid-svg-icons/faEquals';
import { faHourglass } from '@fortawesome/free-solid-svg-icons/faHourglass';
import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import { MIN_CHANGE_MINUTES } from '../../../domain/comparison/dayDifferences';

const ICONS_BY_REASON = {
  sameDay: faClone,
  sameActivity: faClone,
  emptyDays: faHourglass,
  emptyUntilCutoff: faHourglass,
  emptyRange: faHourglass,
  belowThreshold: faEquals,
};

/** `reason` is a key of ICONS_BY_REASON. */
const NoDifferencesNotice = ({ reason }) => {
  const { t } = useTranslation();

  return (
    <Notice
      icon={ICONS_BY_REASON[reason]}
      color="primary"
      title={t(`compare.noDifferences.${reason}.title`)}
      message={t(`compare.noDifferences.${reason}.message`, {
        minuteCount: MIN_CHANGE_MINUTES,
      })}
    />
  );
};

export default NoDifferencesNotice;
