import { isActive } from '../catalog';
import { listActivityTotals } from '../dayTotals';

/** Returns logged activities by descending total, then the unarchived others. */
const listCandidateIds = (catalog, slices) => {
  const loggedIds = listActivityTotals(slices).map(total => total.activityId);
  const activeIds = catalog.groups
    .filter(isActive)
    .flatMap(group => group.activities.filter(isActive))
    .map(activity => activity.id);
  return [...new Set([...loggedIds, ...activeIds])];
};

/**
 * Returns an activity for each of `pickedIds`. An id that is null or deleted
 * resolves to the most-logged activity of `slices` that is not already in use.
 *
 * @returns {Activity[] | null} Null if `catalog` has too few activities.
 */
export const resolveActivities = ({ pickedIds, catalog, slices }) => {
  const { activitiesById } = catalog;
  const defaultIds = listCandidateIds(catalog, slices).filter(
    id => !pickedIds.includes(id),
  );
  const activities = pickedIds.map(
    id => activitiesById[id] ?? activitiesById[defaultIds.shift()],
  );
  return activities.includes(undefined) ? null : activities;
};
