/**
 * The two permission methods over `state.permissionStatus`. The first request
 * sets it to `state.promptAnswer`.
 */
export const createFakePermission = state => ({
  getPermissionStatus: async () => state.permissionStatus,
  requestPermission: async () => {
    if (state.permissionStatus === 'undetermined') {
      state.permissionStatus = state.promptAnswer;
    }
    return state.permissionStatus;
  },
});
