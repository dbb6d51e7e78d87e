import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useServices } from '../../../context/ServicesContext';
import { findById } from '../../../domain/catalogItems';
import { moveItem } from '../../../utils/moveItem';

/**
 * @typedef {object} ItemEditor The item that a sheet is editing.
 * @property {object} item
 * @property {object[]} otherItems
 * @property {boolean} isNew The item is not in the draft yet.
 * @property {boolean} isSaved The item is in the database.
 * @property {(changes: object) => void} applyChanges
 * @property {() => void} removeItem
 * @property {() => void} closeEditor
 */

/**
 * Edits the list `name` of a GroupDraft form. `editor` is an ItemEditor, or null
 * while no sheet is open.
 */
export const useDraftList = ({ control, name, initialGroup }) => {
  const { crypto } = useServices();
  const { value: items, onChange } = useController({ control, name }).field;
  const [editedItem, setEditedItem] = useState(null);

  const closeEditor = () => setEditedItem(null);

  const commitItems = newItems => {
    onChange(newItems);
    closeEditor();
  };

  const createEditor = item => {
    const isNew = !findById(items, item.id);
    const otherItems = items.filter(({ id }) => id !== item.id);
    const applyChanges = changes =>
      commitItems(
        (isNew ? [...items, item] : items).map(listItem =>
          listItem.id === item.id ? { ...item, ...changes } : listItem,
        ),
      );

    return {
      item,
      otherItems,
      isNew,
      isSaved: Boolean(findById(initialGroup[name], item.id)),
      applyChanges,
      removeItem: () => commitItems(otherItems),
      closeEditor,
    };
  };

  return {
    items,
    editor: editedItem && createEditor(editedItem),
    editItem: setEditedItem,
    editNewItem: item => setEditedItem({ ...item, id: crypto.randomUUID() }),
    reorderItems: (fromIndex, toIndex) =>
      onChange(moveItem(items, fromIndex, toIndex)),
  };
};
