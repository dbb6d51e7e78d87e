import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import EntryListSheet from '../components/EntryListSheet';

/**
 * `openSlices` opens a single entry directly, and lists several under `title`
 * in `entryListSheet`, which the caller renders.
 */
export const useEntryOpener = dayModel => {
  const navigation = useNavigation();
  const [list, setList] = useState(null);

  const openEntry = useCallback(
    entry => {
      setList(null);
      navigation.navigate('EntryDetail', { entryId: entry.id });
    },
    [navigation],
  );

  const openSlices = useCallback(
    (slices, title) => {
      const entries = slices.map(slice => slice.record);
      if (entries.length === 1) {
        openEntry(entries[0]);
      } else {
        setList({ title, entries });
      }
    },
    [openEntry],
  );

  const entryListSheet = list && (
    <EntryListSheet
      title={list.title}
      entries={list.entries}
      dayModel={dayModel}
      onSelect={openEntry}
      onClose={() => setList(null)}
    />
  );

  return { entryListSheet, openSlices };
};
