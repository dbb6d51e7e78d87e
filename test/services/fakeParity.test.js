import { NativeModules } from 'react-native';
import { createServices } from '../../src/services/createServices';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeDateTimePicker } from '../fakes/fakeDateTimePicker';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-mmkv', () => ({}));
jest.mock('react-native-quick-base64', () => ({}));
jest.mock('react-native-quick-crypto', () => ({}));

NativeModules.HourgroveWatch = {
  addListener: () => {},
  removeListeners: () => {},
};

const realServices = createServices();
const fakeServices = {
  ...createFakeServices(),
  dateTimePicker: createFakeDateTimePicker(),
};

const listMembers = service =>
  Object.keys(service)
    .filter(name => name !== 'state')
    .sort();

describe('fake services', () => {
  it.each(Object.keys(realServices))(
    '%s has the members of its real adapter',
    name => {
      expect(listMembers(fakeServices[name])).toEqual(
        listMembers(realServices[name]),
      );
    },
  );
});
