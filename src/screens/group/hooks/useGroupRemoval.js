import { useState } from 'react';
import { useCommand } from '../../../hooks/useCommand';
import { showSuccessToast } from '../../../utils/toasts';

/** `command` is `archiveGroup` or `deleteGroup`. `onRemoved` unmounts the caller. */
export const useGroupRemoval = (
  command,
  { group, successMessage, onRemoved },
) => {
  const runCommand = useCommand(command);
  const [isPending, setIsPending] = useState(false);

  const removeGroup = async () => {
    setIsPending(true);
    const { isSuccess } = await runCommand({ groupId: group.id });
    if (isSuccess) {
      onRemoved();
      showSuccessToast(successMessage);
    } else {
      setIsPending(false);
    }
  };

  return { isPending, removeGroup };
};
