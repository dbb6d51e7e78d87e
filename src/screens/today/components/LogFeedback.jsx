import { memo } from 'react';
import { getActivityWithGroup } from '../../../domain/catalog';
import { listMissingFields } from '../../../domain/fieldValidation';
import { useSetting } from '../../../hooks/useSettings';
import EntrySheet from '../../entry/components/EntrySheet';
import LogToast from './LogToast';

/** Confirms a LogResult with the entry sheet or with a toast. */
const LogFeedback = ({ logResult, catalog, openEntries, actions }) => {
  const opensEntrySheet = useSetting('opensEntrySheet');
  const { entry } = logResult;
  const { group } = getActivityWithGroup(catalog, entry.activityId);
  const hasMissingFields = listMissingFields(entry, group).length > 0;
  const Feedback = opensEntrySheet || hasMissingFields ? EntrySheet : LogToast;

  return (
    <Feedback
      entry={entry}
      catalog={catalog}
      hasOpenTimer={openEntries.some(
        ({ activityId }) => activityId === entry.activityId,
      )}
      onUndo={() => actions.undoLogResult(logResult)}
      onClose={actions.dismissLogResult}
    />
  );
};

export default memo(LogFeedback);
