import '@shopify/flash-list/jestSetup';
import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The real sheet needs native layout and view handles. Playwright covers it.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

let unexpectedMessages;

// A test that expects a message replaces the implementation of these spies.
beforeEach(() => {
  unexpectedMessages = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockReset()
      .mockImplementation((...values) => {
        unexpectedMessages.push(format(...values));
      });
  }
});

afterEach(() => {
  if (unexpectedMessages.length > 0) {
    throw new Error(
      `Unexpected console output (1 of ${unexpectedMessages.length}): ${unexpectedMessages[0]}`,
    );
  }
});
