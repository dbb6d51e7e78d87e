import { findQuickAction } from '../database/catalogRepository';
import { AppError } from '../domain/AppError';
import { isActive } from '../domain/catalog';
import { getFieldValueError } from '../domain/fieldValidation';
import { logMoment } from './entryCommands';
import { requireActivity } from './entryPreconditions';
import { startTimer } from './timerCommands';

// A field can be narrowed or removed after its preset was saved.
const getValidPresets = (fields, presetValues) =>
  Object.fromEntries(
    fields
      .filter(field => isActive(field) && field.id in presetValues)
      .filter(field => !getFieldValueError(field, presetValues[field.id]))
      .map(field => [field.id, presetValues[field.id]]),
  );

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

  const { activityId, presetValues } = quickAction;
  const { activity, group } = await requireActivity(transaction, activityId);
  const command = activity.mode === 'timed' ? startTimer : logMoment;
  return command(context, {
    activityId,
    values: getValidPresets(group.fields, presetValues),
  });
};
