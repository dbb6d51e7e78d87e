import Geolocation from '@react-native-community/geolocation';
import { createLocationSource } from '../../src/services/locationSource';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

beforeEach(() => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 52.520008, longitude: 13.404954 } }),
  );
});

describe('getApproximatePosition', () => {
  it('rounds coordinates to 2 decimals', async () => {
    const position = await createLocationSource().getApproximatePosition();

    expect(position).toEqual({ lat: 52.52, lon: 13.4 });
  });

  it('does not use Google Play services', async () => {
    await createLocationSource().getApproximatePosition();

    expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({ locationProvider: 'android' }),
    );
  });

  it('rejects with LOCATION_UNAVAILABLE when there is no provider', async () => {
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
      onError({ code: 2, message: 'No location provider available.' }),
    );

    await expect(
      createLocationSource().getApproximatePosition(),
    ).rejects.toMatchObject({ code: 'LOCATION_UNAVAILABLE' });
  });
});
