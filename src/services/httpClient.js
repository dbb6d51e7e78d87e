/** The only module that uses the network. ESLint forbids it everywhere else. */

const ALLOWED_HOSTS = [
  'api.open-meteo.com',
  'archive-api.open-meteo.com',
  'customer-api.open-meteo.com',
  'customer-archive-api.open-meteo.com',
];
const TIMEOUT_MS = 8000;

/**
 * Sends a GET request without cookies. The native projects install HTTP clients
 * that have no cache. `recordRequest` is called first, so a request that cannot
 * be logged is not sent.
 *
 * @param {{ host: string, path: string, parameters: object }} request
 */
export const requestJson = async (request, recordRequest) => {
  const { host, path, parameters } = request;
  if (!ALLOWED_HOSTS.includes(host)) {
    throw new RangeError(
      `host must be one of ${ALLOWED_HOSTS}, received ${host}`,
    );
  }
  recordRequest(request);

  const abortController = new AbortController();
  const timeoutId = setTimeout(() => abortController.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(
      `https://${host}/${path}?${new URLSearchParams(parameters)}`,
      {
        credentials: 'omit',
        signal: abortController.signal,
      },
    );
    if (!response.ok) {
      throw new Error(`${host} returned status ${response.status}`);
    }
    return await response.json();
  } finally {
    clearTimeout(timeoutId);
  }
};
