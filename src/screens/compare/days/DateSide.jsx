import { useState } from 'react';
import DateTimePickerSheet from '../../../components/DateTimePickerSheet';
import { useDevice } from '../../../context/DeviceContext';
import { getWallDate, parseDate } from '../../../domain/localTime';
import SideButton from '../components/SideButton';

const DateSide = ({ sideName, series, date, onChange }) => {
  const { todayDate } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SideButton
        sideName={sideName}
        series={series}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePickerSheet
          title={sideName}
          mode="date"
          initialValue={parseDate(date)}
          maximumValue={parseDate(todayDate)}
          onConfirm={wallTime => onChange(getWallDate(wallTime))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default DateSide;
