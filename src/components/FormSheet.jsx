import { useState } from 'react';
import DiscardDialog from './DiscardDialog';
import Sheet from './Sheet';

/** A `Sheet` that shows a confirmation dialog before it closes while `isDirty`. */
const FormSheet = ({ isDirty, onClose, ...sheetProps }) => {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Sheet
        canSwipeToClose={!isDirty}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
        {...sheetProps}
      />
      {isConfirming && (
        <DiscardDialog
          onDiscard={onClose}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default FormSheet;
