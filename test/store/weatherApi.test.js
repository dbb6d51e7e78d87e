import { externalApi } from '../../src/store/externalApi';
import '../../src/store/weatherApi';
import { setWeatherConfig } from '../../src/store/weatherConfig';
import { buildInterval } from '../support/builders';
import { createTestContext } from '../support/createTestContext';

const LISBON = { lat: 38.72, lon: -9.13 };
const RESPONSE_DELAY_MS = 100;

/** Returns the storage keys after a request during which `weatherConfig` is set. */
const listKeysAfterRequest = async (weatherConfig, start = '09:00') => {
  const { services, dispatchAction, advanceTime } = await createTestContext({
    settings: { weatherConfig: LISBON },
  });
  services.weatherSource.fetchSamples = () =>
    new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS, []));
  const range = { ...LISBON, ...buildInterval(start, '10:00') };

  await dispatchAction(dispatch => {
    dispatch(externalApi.endpoints.getWeather.initiate(range));
  });
  await dispatchAction(setWeatherConfig(weatherConfig));
  await advanceTime(RESPONSE_DELAY_MS);
  return [...services.storage.state.items.keys()];
};

describe('getWeather', () => {
  it('caches the response for the selected position', async () => {
    expect(await listKeysAfterRequest(LISBON)).toContain(
      'weather:38.72,-9.13:2027-01-14',
    );
  });

  it('keeps the latest 730 days in the cache', async () => {
    const keys = await listKeysAfterRequest(LISBON, '2025-01-01T00:00');

    expect(keys.slice(0, 2)).toEqual([
      'settings',
      'weather:38.72,-9.13:2025-01-15',
    ]);
  });

  it.each([
    ['weather is turned off', null],
    ['another position is selected', { lat: 52.52, lon: 13.41 }],
  ])(
    'caches no response that arrives after %s',
    async (_change, weatherConfig) => {
      expect(await listKeysAfterRequest(weatherConfig)).toEqual(['settings']);
    },
  );
});
