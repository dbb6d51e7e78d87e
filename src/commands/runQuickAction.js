import { findQuickAction, listFields } from '../database/catalogRepository';
import { AppError } from '../domain/AppError';
import { isActive } from '../domain/catalog';
import { filterValidValues } from '../domain/fieldValidation';
import { logMoment } from './entryCommands';
import { requireActivity } from './entryPreconditions';
import { startTimer } from './timerCommands';

/** Resolves to what `logMoment` or `startTimer` does, by the activity's mode. */
export const runQuickAction = async (context, { quickActionId }) => {
  const { transaction } = context;
  const quickAction = await findQuickAction(transaction, quickActionId);
  if (quickAction === null) {
    throw new AppError(
      'QUICK_ACTION_NOT_FOUND',
      `quick action ${quickActionId} does not exist`,
    );
  }

  const { groupId, activityId, presetValues } = quickAction;
  const activity = await requireActivity(transaction, activityId);
  const fields = await listFields(transaction, groupId);
  const command = activity.mode === 'timed' ? startTimer : logMoment;
  return command(context, {
    activityId,
    values: filterValidValues(presetValues, fields.filter(isActive)),
  });
};
