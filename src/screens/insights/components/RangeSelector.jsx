import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../components/IconButton';
import SegmentedControl from '../../../components/SegmentedControl';

/** `children` are between the two arrows, which call `onShift` with -1 or 1. */
const RangeSelector = ({
  rangeNames,
  rangeName,
  isLatest,
  className,
  onSelect,
  onShift,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <View className={className}>
      <SegmentedControl
        label={t('insights.rangeLabel')}
        options={rangeNames}
        getTitle={option => t(`insights.ranges.${option}`)}
        value={rangeName}
        onChange={onSelect}
      />
      <View className="mt-0.5 flex-row items-center justify-between">
        <IconButton
          icon={faChevronLeft}
          variant="plain"
          label={t(`insights.previous.${rangeName}`)}
          onPress={() => onShift(-1)}
        />
        {children}
        <IconButton
          icon={faChevronRight}
          variant="plain"
          label={t(`insights.next.${rangeName}`)}
          disabled={isLatest}
          onPress={() => onShift(1)}
        />
      </View>
    </View>
  );
};

export default RangeSelector;
