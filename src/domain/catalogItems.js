import { isActive } from './catalog';
import { collapseWhitespace } from './text';

export const isArchived = item => !isActive(item);

export const findById = (items, id) => items.find(item => item.id === id);

export const assignSortOrder = items =>
  items.map((item, sortOrder) => ({ ...item, sortOrder }));

/** Trims `name`, and collapses the line breaks and spaces of pasted text. */
export const normalizeName = name =>
  collapseWhitespace(name.normalize('NFC')).trim();

export const isSameName = (first, second) =>
  normalizeName(first).toLowerCase() === normalizeName(second).toLowerCase();

export const findActiveByName = (items, name) =>
  items.find(item => isActive(item) && isSameName(item.name, name));

/** The activities and fields of an archived group are listed once it is restored. */
export const listArchivedItems = ({ groups }) => {
  const activeGroups = groups.filter(isActive);
  return {
    groups: groups.filter(isArchived),
    activities: activeGroups
      .flatMap(group => group.activities)
      .filter(isArchived),
    fields: activeGroups.flatMap(group => group.fields).filter(isArchived),
  };
};
