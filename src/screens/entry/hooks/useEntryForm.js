import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useDevice } from '../../../context/DeviceContext';
import { useServices } from '../../../context/ServicesContext';
import { getActivityWithGroup } from '../../../domain/catalog';
import { listEntryErrors } from '../../../domain/entryValidation';
import { getFieldInputs, parseFieldInputs } from '../../../domain/fieldInputs';
import { getErrorMessage } from '../../../localization/getErrorMessage';

const FORM_SCHEMA = z.looseObject({ activityId: z.string() });

/** Its output has the parsed values of the chosen activity's group only. */
const createEntrySchema = ({ catalog, locale, clock, ...validationOptions }) =>
  FORM_SCHEMA.transform((formValues, context) => {
    const { fields } = getActivityWithGroup(
      catalog,
      formValues.activityId,
    ).group;
    const parsed = parseFieldInputs(fields, formValues.values, locale);
    const properties = { ...formValues, values: parsed.values };
    const now = clock.getCurrentTime();

    const addIssue = ({ path, error }) =>
      context.addIssue({
        code: 'custom',
        path,
        message: getErrorMessage(error),
      });

    Object.entries(parsed.errors).forEach(([fieldId, error]) =>
      addIssue({ path: ['values', fieldId], error }),
    );
    listEntryErrors(properties, { fields, now, ...validationOptions }).forEach(
      addIssue,
    );
    return properties;
  });

// Every group's fields have an input, so choosing another activity and then the
// first one again loses no value.
const getFormValues = (entry, catalog, locale) => ({
  activityId: entry.activityId,
  kind: entry.kind,
  startAt: entry.startAt,
  endAt: entry.endAt,
  values: getFieldInputs(
    catalog.groups.flatMap(group => group.fields),
    entry.values,
    locale,
  ),
  note: entry.note,
  photoIds: entry.photoIds,
});

/**
 * Unchanged times are valid, such as those of a tracked event that has not ended.
 * With `isEditing`, only changed values are validated, and inputs that the user
 * has not changed follow `entry`, such as the end of a timer that just stopped.
 */
export const useEntryForm = ({ entry, catalog, isEditing = false }) => {
  const { clock } = useServices();
  const locale = useDevice();
  const formValues = useMemo(
    () => getFormValues(entry, catalog, locale),
    [entry, catalog, locale],
  );

  // `values` resets and re-renders every input, also when it equals the defaults.
  const [initialValues] = useState(formValues);
  const followsEntry = isEditing && formValues !== initialValues;

  return useForm({
    mode: 'onChange',
    defaultValues: initialValues,
    values: followsEntry ? formValues : undefined,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: zodResolver(
      createEntrySchema({
        catalog,
        locale,
        clock,
        savedEntry: entry,
        validatesAllFields: !isEditing,
      }),
    ),
  });
};
