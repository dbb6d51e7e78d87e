const STORAGE_KEY = 'networkLog';

export const MAX_LOGGED_REQUESTS = 200;

/** Returns the latest requests with their `requestedAt`, newest first. */
export const readNetworkLog = keyValueStorage =>
  keyValueStorage.getItem(STORAGE_KEY) ?? [];

export const appendToNetworkLog = ({ keyValueStorage, clock }, request) => {
  const { apikey, ...parameters } = request.parameters;
  const loggedRequest = {
    ...request,
    parameters,
    requestedAt: clock.getCurrentTime(),
  };
  keyValueStorage.setItem(
    STORAGE_KEY,
    [loggedRequest, ...readNetworkLog(keyValueStorage)].slice(
      0,
      MAX_LOGGED_REQUESTS,
    ),
  );
};
