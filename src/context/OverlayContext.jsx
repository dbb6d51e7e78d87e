import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useId, useState } from 'react';
import { View } from 'react-native';

const OverlayContext = createContext(null);

/** Hosts sheets and dialogs, and hides what they cover from screen readers. */
export const OverlayProvider = ({ children }) => {
  const [overlayIds, setOverlayIds] = useState([]);

  return (
    <OverlayContext value={{ overlayIds, setOverlayIds }}>
      <View className="flex-1">
        <PortalProvider>
          <View
            className="flex-1"
            collapsable={false}
            aria-hidden={overlayIds.length > 0}
          >
            {children}
          </View>
        </PortalProvider>
      </View>
    </OverlayContext>
  );
};

/** Registers the caller as an overlay while it is mounted. */
export const useIsTopOverlay = () => {
  const overlayId = useId();
  const { overlayIds, setOverlayIds } = useContext(OverlayContext);

  useEffect(() => {
    setOverlayIds(ids => [...ids, overlayId]);
    return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  // An overlay that has yet to register is the newest one.
  return !overlayIds.slice(0, -1).includes(overlayId);
};
