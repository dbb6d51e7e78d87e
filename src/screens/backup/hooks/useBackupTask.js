import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '../../../context/ServicesContext';
import { AppError } from '../../../domain/AppError';
import { runCleanupTask } from '../../../store/runFileTask';

/**
 * Runs a screen's long operations, one at a time. Leaving the screen cancels the
 * running one, and `deleteFiles(services)` runs after it has ended.
 *
 * `progress` is null while idle, else `{ stage, percent, isCancelling }`. `percent`
 * is null until the operation reports progress.
 */
export const useBackupTask = deleteFiles => {
  const services = useServices();
  const navigation = useNavigation();
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const runningTaskRef = useRef(null);
  const isCancelledRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        isCancelledRef.current = true;
      }),
    [navigation],
  );

  useEffect(
    () => () => {
      Promise.resolve(runningTaskRef.current).then(() =>
        runCleanupTask(services, deleteFiles),
      );
    },
    [deleteFiles, services],
  );

  const reportProgress = (stage, fraction) => {
    if (isCancelledRef.current) {
      throw new AppError('CANCELLED', `The user cancelled stage ${stage}`);
    }
    const next = {
      stage,
      percent: Math.floor(fraction * 100),
      isCancelling: false,
    };
    setProgress(previous => (shallowEqual(previous, next) ? previous : next));
  };

  const trackTask = async (stage, callback) => {
    isCancelledRef.current = false;
    setError(null);
    setProgress({ stage, percent: null, isCancelling: false });
    try {
      return await callback(reportProgress);
    } catch (taskError) {
      setError(taskError.code === 'CANCELLED' ? null : taskError);
      return null;
    } finally {
      setProgress(null);
    }
  };

  /** Resolves to the result of `callback(reportProgress)`, or null on failure. */
  const runTask = async (stage, callback) => {
    if (runningTaskRef.current !== null) {
      return null;
    }
    runningTaskRef.current = trackTask(stage, callback);
    const result = await runningTaskRef.current;
    runningTaskRef.current = null;
    return result;
  };

  const cancelTask = () => {
    isCancelledRef.current = true;
    setProgress(previous => previous && { ...previous, isCancelling: true });
  };

  return { progress, error, runTask, cancelTask };
};
