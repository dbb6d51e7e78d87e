import { useCallback, useEffect, useState } from 'react';
import { createSimulatedWatch } from '../../test/fakes/simulatedWatch';

/** Connects a simulated watch to the fake WatchConnection while `isConnected`. */
export const useSimulatedWatch = (
  { clock, crypto, watchConnection },
  isConnected,
) => {
  const [watch] = useState(() =>
    createSimulatedWatch({ clock, createId: () => crypto.randomUUID() }),
  );
  const [watchState, setWatchState] = useState({ ...watch.state });

  const synchronizeWatch = useCallback(() => {
    const { snapshot, receiveMessages } = watchConnection.state;
    if (isConnected && snapshot) {
      watch.applySnapshot(snapshot);
      const message = watch.getPendingMessage();
      if (message) {
        receiveMessages([message]);
      }
    }
    setWatchState({ ...watch.state });
  }, [isConnected, watch, watchConnection]);

  useEffect(() => {
    synchronizeWatch();
    return watchConnection.state.subscribeToSnapshots(synchronizeWatch);
  }, [synchronizeWatch, watchConnection]);

  const performAction = (actionName, activity) => {
    watch[actionName](activity);
    synchronizeWatch();
  };

  return { ...watchState, findOpenEntry: watch.findOpenEntry, performAction };
};
