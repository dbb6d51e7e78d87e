import { getLiveActivityState } from './getLiveActivityState';

export const reconcileLiveActivity = async ({ liveActivity }, activeState) => {
  const state = getLiveActivityState(activeState);

  if (state === null) {
    await liveActivity.endActivity();
  } else if (await liveActivity.isEnabled()) {
    await liveActivity.showActivity(state);
  }
};
