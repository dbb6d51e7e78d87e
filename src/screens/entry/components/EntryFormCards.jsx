import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import Card from '../../../components/Card';
import ListCard from '../../../components/ListCard';
import { getActivityWithGroup } from '../../../domain/catalog';
import ActivityInput from './ActivityInput';
import EntryContentInputs from './EntryContentInputs';
import EntryDurations from './EntryDurations';
import EntryTimeInputs from './EntryTimeInputs';

/** The inputs of a full-screen entry form. `kindInput` goes above the times. */
const EntryFormCards = ({
  control,
  entry,
  catalog,
  kindInput,
  onActivitySelect,
}) => {
  const activityId = useWatch({ control, name: 'activityId' });

  return (
    <>
      <ListCard>
        <ActivityInput
          control={control}
          catalog={catalog}
          onSelect={onActivitySelect}
        />
      </ListCard>
      <Card className="gap-4">
        {kindInput}
        <EntryTimeInputs control={control} timeZone={entry.timeZone} />
        <EntryDurations control={control} entry={entry} />
      </Card>
      {activityId !== null && (
        <Card className="gap-4">
          <EntryContentInputs
            control={control}
            fields={getActivityWithGroup(catalog, activityId).group.fields}
            savedValues={entry.values}
          />
        </Card>
      )}
    </>
  );
};

export default memo(EntryFormCards);
