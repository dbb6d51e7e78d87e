import { groups } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import ChipGroup from '../../../components/ChipGroup';
import Sheet from '../../../components/Sheet';
import { useDevice, useFormatters } from '../../../context/DeviceContext';
import { listBrowsableMonths } from '../../../domain/calendarMonths';

const MonthPickerSheet = ({ selectedMonth, onSelect, onClose }) => {
  const { t } = useTranslation();
  const { todayDate } = useDevice();
  const { formatDate } = useFormatters();
  const monthsByYear = groups(
    listBrowsableMonths(todayDate),
    month => month.split('-')[0],
  ).reverse();

  const handleSelect = month => {
    onSelect(month);
    onClose();
  };

  return (
    <Sheet title={t('history.monthPickerTitle')} onClose={onClose}>
      {monthsByYear.map(([year, months]) => (
        <ChipGroup key={year} label={year}>
          {months.map(month => (
            <View key={month} className="min-w-[22.8%]">
              <Chip
                title={formatDate(month, 'month')}
                label={formatDate(month, 'monthYear')}
                isSelected={month === selectedMonth}
                onPress={() => handleSelect(month)}
              />
            </View>
          ))}
        </ChipGroup>
      ))}
      <AppText variant="caption" tone="muted">
        {t('history.monthPickerFootnote')}
      </AppText>
    </Sheet>
  );
};

export default MonthPickerSheet;
