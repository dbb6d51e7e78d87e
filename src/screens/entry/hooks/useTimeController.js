import { useController } from 'react-hook-form';
import { useServices } from '../../../context/ServicesContext';
import { getWallTime, resolveWallTime } from '../../../domain/localTime';

// A change of startAt can also cause or clear the error of endAt.
const RULES = { deps: ['endAt'] };

/** Binds `startAt` or `endAt` of an entry form, as seen in `timeZone`. */
export const useTimeController = ({ control, name, timeZone }) => {
  const { clock } = useServices();
  const { field, fieldState } = useController({ control, name, rules: RULES });

  return {
    value: field.value,
    wallTime: getWallTime(clock, timeZone, field.value),
    error: fieldState.error?.message,
    setValue: field.onChange,
    getTimestamp: wallTime => resolveWallTime(clock, timeZone, wallTime),
  };
};
