import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { trackCalendarEvent } from '../../../commands/calendarCommands';
import ActivityPickerSheet from '../../../components/ActivityPickerSheet';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FormSheet from '../../../components/FormSheet';
import { findById } from '../../../domain/catalogItems';
import {
  namedActivitySchema,
  suggestNamedActivity,
} from '../../../domain/eventTracking';
import { useCommand } from '../../../hooks/useCommand';
import { useEventText } from '../hooks/useEventText';
import NamedActivityInputs from './NamedActivityInputs';

const TrackEventSheet = ({ event, activeGroups, onTracked, onClose }) => {
  const { t } = useTranslation();
  const { title, timeRange } = useEventText(event);
  const runTrackEvent = useCommand(trackCalendarEvent);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: suggestNamedActivity(activeGroups, event),
    mode: 'onChange',
    resolver: zodResolver(namedActivitySchema),
  });

  const handleTrack = async target => {
    const { isSuccess, value } = await runTrackEvent({ event, target });
    if (isSuccess) {
      onClose();
      onTracked(value);
    }
  };

  const handleActivitySelect = activityId => {
    const activities = activeGroups.flatMap(group => group.activities);
    const { groupId, name } = findById(activities, activityId);
    handleTrack({ groupId, activityName: name });
  };

  return (
    <>
      <FormSheet
        label={t('calendar.trackLabel', { title })}
        isDirty={Boolean(formState.dirtyFields.activityName)}
        onClose={onClose}
      >
        <View className="gap-0.5 px-1">
          <AppText role="heading" variant="title" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" tone="muted">
            {event.isAllDay ? t('calendar.trackSheet.allDay') : timeRange}
          </AppText>
        </View>
        <NamedActivityInputs control={control} activeGroups={activeGroups} />
        <View className="gap-1">
          <Button
            title={t('calendar.track')}
            isBusy={formState.isSubmitting}
            onPress={handleSubmit(handleTrack)}
          />
          <Button
            title={t('calendar.trackSheet.useExisting')}
            variant="text"
            size="small"
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      </FormSheet>
      {isPickerOpen && (
        <ActivityPickerSheet
          title={t('calendar.trackSheet.pickerTitle')}
          groups={activeGroups}
          onSelect={handleActivitySelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default TrackEventSheet;
