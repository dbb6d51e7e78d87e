import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import DiscardDialog from '../components/DiscardDialog';

/**
 * Shows a confirmation dialog before the screen is removed while `isDirty`. The
 * screen renders `discardDialog`, and calls `closeScreen` after a save or a delete.
 */
export const useDiscardGuard = isDirty => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isClosingRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isClosingRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  const closeScreen = () => {
    isClosingRef.current = true;
    navigation.goBack();
  };

  const discardDialog = blockedAction && (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );

  return { discardDialog, closeScreen };
};
