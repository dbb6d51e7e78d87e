import { setWeatherConfig } from '../../src/store/weatherConfig';
import { loadWeather } from '../../src/weather/loadWeather';
import {
  appendToNetworkLog,
  readNetworkLog,
} from '../../src/weather/networkLog';
import { createWeatherRequest } from '../../src/weather/openMeteo';
import { buildInterval, parseTime } from '../support/builders';
import { createTestContext } from '../support/createTestContext';

const LISBON = { lat: 38.72, lon: -9.13 };
const RANGE = {
  ...LISBON,
  fromDate: '2027-01-10',
  toDate: '2027-01-10',
  isArchive: false,
};

let testContext;
let services;

beforeEach(async () => {
  testContext = await createTestContext();
  services = await testContext.dispatchAction(
    (_dispatch, _getState, extra) => extra,
  );
});

const loadDates = (startDate, endDate) =>
  loadWeather(services, {
    ...LISBON,
    ...buildInterval(`${startDate}T00:00`, `${endDate}T00:00`),
  });

const listRequestedDates = () =>
  services.weatherSource.state.requestedRanges.map(
    ({ fromDate, toDate }) => `${fromDate}/${toDate}`,
  );

describe('loadWeather', () => {
  it('returns one sample for each hour of the range', async () => {
    const { samples } = await loadWeather(services, {
      ...LISBON,
      ...buildInterval('2027-01-09T23:00', '2027-01-10T23:00'),
    });

    expect(samples).toHaveLength(24);
  });

  it('returns no forecast for hours after now', async () => {
    const { samples } = await loadDates('2027-01-14', '2027-01-15');

    expect(samples.at(-1).at).toBe(parseTime('14:00'));
  });

  it('fetches only the days that are not cached', async () => {
    await loadDates('2027-01-10', '2027-01-11');

    await loadDates('2027-01-08', '2027-01-13');

    expect(listRequestedDates()).toEqual([
      '2027-01-10/2027-01-10',
      '2027-01-08/2027-01-09',
      '2027-01-11/2027-01-12',
    ]);
  });

  it.each([
    ['14:59', []],
    ['15:00', ['2027-01-14/2027-01-14']],
  ])(
    'at %s fetches the provisional days %j again',
    async (time, expectedDates) => {
      await loadDates('2027-01-12', '2027-01-15');
      testContext.setTime(time);

      await loadDates('2027-01-12', '2027-01-15');

      expect(listRequestedDates().slice(1)).toEqual(expectedDates);
    },
  );

  it('fetches a day again that was cached while the clock was ahead', async () => {
    testContext.setTime('2027-01-20T12:00');
    await loadDates('2027-01-14', '2027-01-15');
    testContext.setTime('14:30');

    const { samples } = await loadDates('2027-01-14', '2027-01-15');

    expect(samples.at(-1).at).toBe(parseTime('14:00'));
  });

  it('uses the archive for days more than 92 days ago', async () => {
    await loadDates('2026-10-12', '2026-10-16');

    expect(services.weatherSource.state.requestedRanges).toMatchObject([
      { fromDate: '2026-10-12', toDate: '2026-10-13', isArchive: true },
      { fromDate: '2026-10-14', toDate: '2026-10-15', isArchive: false },
    ]);
  });

  it('returns the cache marked offline when the source fails', async () => {
    const { samples } = await loadDates('2027-01-10', '2027-01-11');
    services.weatherSource.state.outcome = 'unreachable';

    expect(await loadDates('2027-01-10', '2027-01-12')).toEqual({
      samples,
      isOffline: true,
    });
  });

  it('has no cache after weather is turned off', async () => {
    await loadDates('2027-01-10', '2027-01-11');
    services.weatherSource.state.outcome = 'unreachable';

    await testContext.dispatchAction(setWeatherConfig(null));

    expect(await loadDates('2027-01-10', '2027-01-11')).toEqual({
      samples: [],
      isOffline: true,
    });
  });
});

describe('network log', () => {
  it('records a request that failed', async () => {
    services.weatherSource.state.outcome = 'unreachable';

    await loadDates('2027-01-10', '2027-01-11');

    expect(readNetworkLog(services.keyValueStorage)).toMatchObject([
      { host: 'api.open-meteo.com', requestedAt: parseTime('14:30') },
    ]);
  });

  it('keeps the latest 200 requests', () => {
    for (let index = 0; index <= 200; index += 1) {
      appendToNetworkLog(services, { parameters: { index } });
    }

    expect(readNetworkLog(services.keyValueStorage).at(-1).parameters).toEqual({
      index: 1,
    });
  });

  it('omits the API key', () => {
    appendToNetworkLog(services, createWeatherRequest(RANGE, 'secret'));

    expect(
      JSON.stringify(readNetworkLog(services.keyValueStorage)),
    ).not.toContain('secret');
  });
});

describe('createWeatherRequest', () => {
  it('selects the customer host when there is an API key', () => {
    expect(createWeatherRequest(RANGE, 'secret')).toMatchObject({
      host: 'customer-api.open-meteo.com',
      parameters: { apikey: 'secret' },
    });
  });
});
