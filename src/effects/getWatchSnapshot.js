import { ACCENT_COLORS } from '../constants/theme';
import { isActive } from '../domain/catalog';
import { getFocusCountdown } from '../domain/focusCountdown';
import {
  getWatchRecord,
  WATCH_PROTOCOL_VERSION,
} from '../domain/watchMessages';

// The watch is always dark. A colour outside the palette has no dark variant.
const getDarkColor = color =>
  Object.values(ACCENT_COLORS).find(({ light }) => light === color)?.dark ??
  color;

const getWatchGroup = (group, openEntries) => {
  // An archived activity stays listed until its timer is stopped.
  const isListed = activity =>
    (isActive(group) && isActive(activity)) ||
    openEntries.some(entry => entry.activityId === activity.id);

  return {
    id: group.id,
    name: group.name,
    color: getDarkColor(group.color),
    icon: group.icon,
    activities: group.activities
      .filter(isListed)
      .map(({ id, name, mode, autoStopMinutes }) => ({
        id,
        name,
        mode,
        autoStopMinutes,
      })),
  };
};

/**
 * Returns everything that the watch receives from the phone.
 *
 * @param {ActiveState} activeState
 */
export const getWatchSnapshot = (
  activeState,
  { datasetId, acknowledgedBatchIds },
) => ({
  version: WATCH_PROTOCOL_VERSION,
  datasetId,
  acknowledgedBatchIds,
  groups: activeState.catalog.groups
    .map(group => getWatchGroup(group, activeState.openEntries))
    .filter(group => group.activities.length > 0),
  openEntries: activeState.openEntries.map(getWatchRecord),
  focus: getFocusCountdown(activeState),
});
