import { memo } from 'react';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { isActive } from '../../../domain/catalog';
import {
  getTotalMs,
  groupSlicesByGroup,
  isMomentSlice,
} from '../../../domain/dayTotals';
import { useDaySlices } from '../../../hooks/useDaySlices';
import BackupReminder from '../../backup/components/BackupReminder';
import CalendarSection from '../../calendar/components/CalendarSection';
import FirstGroupPrompt from '../../group/components/FirstGroupPrompt';
import { formatDayTotal } from '../formatDayTotal';
import GroupCard from './GroupCard';
import IncompleteEntriesCard from './IncompleteEntriesCard';
import SummaryCard from './SummaryCard';
import TimerCard from './TimerCard';

const MemoizedBackupReminder = memo(BackupReminder);

const TodayContent = ({ today, actions }) => {
  const { catalog, openEntries } = today;
  const { days, now } = useDaySlices(today);
  const [{ date, slices }] = days;
  const groups = catalog.groups.filter(isActive);
  const slicesByGroup = groupSlicesByGroup(slices, catalog);

  const renderGroupCard = group => {
    const groupSlices = slicesByGroup.get(group.id) ?? [];
    const totalMs = getTotalMs(groupSlices);
    return (
      <GroupCard
        key={group.id}
        group={group}
        hasEntries={groupSlices.length > 0}
        hasLoggedTime={totalMs > 0}
        duration={formatDayTotal(totalMs)}
        moments={groupSlices.filter(isMomentSlice).map(slice => slice.record)}
        openEntries={openEntries.filter(
          entry =>
            catalog.activitiesById[entry.activityId].groupId === group.id,
        )}
        actions={actions}
      />
    );
  };

  return (
    <>
      {(groups.length > 0 || slices.length > 0) && (
        <SummaryCard date={date} slices={slices} catalog={catalog} now={now} />
      )}
      <LayoutAnimationConfig skipEntering>
        {openEntries.map(entry => (
          <TimerCard
            key={entry.id}
            entry={entry}
            catalog={catalog}
            actions={actions}
          />
        ))}
        <IncompleteEntriesCard slices={slices} catalog={catalog} />
        <MemoizedBackupReminder />
        {groups.map(renderGroupCard)}
      </LayoutAnimationConfig>
      {groups.length > 0 ? (
        <CalendarSection
          groups={catalog.groups}
          onEntryLogged={actions.showEntry}
        />
      ) : (
        <FirstGroupPrompt />
      )}
    </>
  );
};

export default memo(TodayContent);
