import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import { useDevice, useFormatters } from '../../../context/DeviceContext';
import {
  addMonths,
  getEarliestBrowsableDate,
  getMonthStart,
} from '../../../domain/calendarMonths';
import { weekRowStyles } from '../weekRowStyles';
import MonthGrid from './MonthGrid';
import MonthPickerSheet from './MonthPickerSheet';

const MonthCard = ({ month, entryRange, onChangeMonth, onOpenDay }) => {
  const { t } = useTranslation();
  const { todayDate } = useDevice();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthName = formatDate(month, 'monthYear');

  const handleMove = monthCount => {
    const nextMonth = addMonths(month, monthCount);
    onChangeMonth(nextMonth);
    AccessibilityInfo.announceForAccessibility(
      formatDate(nextMonth, 'monthYear'),
    );
  };

  return (
    <Card style={[weekRowStyles.card, { paddingTop: 6, paddingBottom: 12 }]}>
      <View className="-mr-2.5 flex-row items-center">
        <Touchable
          label={t('history.chooseMonth', { month: monthName })}
          className="mr-auto min-h-[44px] shrink flex-row items-center gap-2 pr-2"
          onPress={() => setIsPickerOpen(true)}
        >
          <AppText variant="title" className="shrink">
            {monthName}
          </AppText>
          <Icon icon={faChevronDown} size={12} />
        </Touchable>
        <IconButton
          icon={faChevronLeft}
          variant="plain"
          label={t('history.previousMonth')}
          disabled={month <= getEarliestBrowsableDate(todayDate)}
          onPress={() => handleMove(-1)}
        />
        <IconButton
          icon={faChevronRight}
          variant="plain"
          label={t('history.nextMonth')}
          disabled={month >= getMonthStart(todayDate)}
          onPress={() => handleMove(1)}
        />
      </View>
      <View style={weekRowStyles.row}>
        <MonthGrid entryRange={entryRange} onOpenDay={onOpenDay} />
      </View>
      {isPickerOpen && (
        <MonthPickerSheet
          selectedMonth={month}
          onSelect={onChangeMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
};

export default memo(MonthCard);
