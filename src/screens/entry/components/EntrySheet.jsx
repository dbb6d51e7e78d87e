import { useEntryForm } from '../hooks/useEntryForm';
import EntrySheetForm from './EntrySheetForm';

/**
 * Asks for the details of `entry`, which is already committed. `useForm`
 * re-renders its caller after mounting, so the sheet is a memoised child.
 */
const EntrySheet = ({ entry, catalog, ...sheetProps }) => {
  const { control, formState, handleSubmit } = useEntryForm({ entry, catalog });

  return (
    <EntrySheetForm
      entry={entry}
      catalog={catalog}
      control={control}
      isDirty={formState.isDirty}
      handleSubmit={handleSubmit}
      {...sheetProps}
    />
  );
};

export default EntrySheet;
