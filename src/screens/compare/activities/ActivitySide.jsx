import { useState } from 'react';
import ActivityPickerSheet from '../../../components/ActivityPickerSheet';
import SideButton from '../components/SideButton';

const ActivitySide = ({ sideName, series, activityId, groups, onChange }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SideButton
        isFullWidth
        sideName={sideName}
        series={series}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ActivityPickerSheet
          title={sideName}
          groups={groups}
          selectedActivityId={activityId}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default ActivitySide;
