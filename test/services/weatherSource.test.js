import { once } from 'node:events';
import { createServer } from 'node:http';
import { requestJson } from '../../src/services/httpClient';
import { createWeatherSource } from '../../src/services/weatherSource';

const RANGE = {
  lat: 38.71667,
  lon: -9.13333,
  fromDate: '2027-01-13',
  toDate: '2027-01-13',
  isArchive: false,
};

const HOURLY_REPLY = {
  time: [1799798400, 1799802000],
  temperature_2m: [11.5, null],
  apparent_temperature: [9.8, null],
  relative_humidity_2m: [81, null],
  cloud_cover: [40, null],
  wind_speed_10m: [12.2, null],
  pressure_msl: [1018.4, null],
  precipitation: [9, 0.4],
  sunshine_duration: [9, 0],
};

const systemFetch = global.fetch;
let server;
let receivedRequests;

/** Answers the adapter's requests from a loopback server. */
const startServer = async sendReply => {
  receivedRequests = [];
  server = createServer((request, response) => {
    receivedRequests.push(new URL(`https:/${request.url}`));
    sendReply(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}/`;
  global.fetch = jest.fn((url, options) =>
    systemFetch(url.replace('https://', origin), options),
  );
};

const startJsonServer = (status, body) =>
  startServer(response => response.writeHead(status).end(JSON.stringify(body)));

const fetchSamples = (range = RANGE, recordRequest = () => {}) =>
  createWeatherSource().fetchSamples(range, recordRequest);

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

describe('weatherSource', () => {
  it('sends only rounded coordinates, dates and variable names', async () => {
    await startJsonServer(200, { hourly: HOURLY_REPLY });

    await fetchSamples();

    expect(Object.fromEntries(receivedRequests[0].searchParams)).toEqual({
      latitude: '38.72',
      longitude: '-9.13',
      start_date: '2027-01-13',
      end_date: '2027-01-14',
      hourly:
        'temperature_2m,apparent_temperature,relative_humidity_2m,cloud_cover,wind_speed_10m,pressure_msl,precipitation,sunshine_duration',
      timeformat: 'unixtime',
    });
  });

  it.each([
    [false, 'api.open-meteo.com', '/v1/forecast'],
    [true, 'archive-api.open-meteo.com', '/v1/archive'],
  ])('with isArchive %s requests %s%s', async (isArchive, host, pathname) => {
    await startJsonServer(200, { hourly: HOURLY_REPLY });

    await fetchSamples({ ...RANGE, isArchive });

    expect(receivedRequests[0]).toMatchObject({ host, pathname });
  });

  it('assigns each sum to the hour that precedes its timestamp', async () => {
    await startJsonServer(200, { hourly: HOURLY_REPLY });

    const [sample] = await fetchSamples();

    expect(sample).toEqual({
      at: 1799798400000,
      temperature: 11.5,
      feelsLike: 9.8,
      humidity: 81,
      cloudCover: 40,
      wind: 12.2,
      pressure: 1018.4,
      precipitation: 0.4,
      sunshine: 0,
    });
  });

  it('keeps a null value as a gap', async () => {
    await startJsonServer(200, { hourly: HOURLY_REPLY });

    const [, sample] = await fetchSamples();

    expect(sample.temperature).toBeNull();
  });

  it.each([
    [200, 'refused the request: Out of range'],
    [400, 'returned status 400'],
    [429, 'returned status 429'],
  ])('rejects an error body with status %i', async (status, message) => {
    await startJsonServer(status, { error: true, reason: 'Out of range' });

    await expect(fetchSamples()).rejects.toThrow(message);
  });
});

describe('httpClient', () => {
  it('aborts after 8 seconds without an answer', async () => {
    await startServer(() => {});
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });

    const result = fetchSamples();
    await once(server, 'request');
    const [[, { signal }]] = global.fetch.mock.calls;
    jest.advanceTimersByTime(7999);
    const wasAbortedEarly = signal.aborted;
    jest.advanceTimersByTime(1);

    expect(wasAbortedEarly).toBe(false);
    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('omits cookies', async () => {
    await startJsonServer(200, { hourly: HOURLY_REPLY });

    await fetchSamples();

    expect(global.fetch.mock.calls[0][1].credentials).toBe('omit');
  });

  it('refuses a host outside the allowlist', async () => {
    await startJsonServer(200, {});

    const result = requestJson(
      { host: 'localhost', path: '', parameters: {} },
      () => {},
    );

    await expect(result).rejects.toThrow('received localhost');
    expect(receivedRequests).toEqual([]);
  });

  it('sends no request that it cannot log', async () => {
    await startJsonServer(200, {});

    const result = fetchSamples(RANGE, () => {
      throw new Error('disk full');
    });

    await expect(result).rejects.toThrow('disk full');
    expect(receivedRequests).toEqual([]);
  });
});
