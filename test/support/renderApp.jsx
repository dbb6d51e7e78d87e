import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import App from '../../App';
import { createFakeDateTimePicker } from '../fakes/fakeDateTimePicker';
import {
  createContextForServices,
  createTestServices,
  flushPromises,
  runAndFlush,
} from './createTestContext';

setUpTests();

// React runs effects when `act` ends. The queries that they start need another
// `act`, and so do the queries of the components that their results mount.
const QUERY_DEPTH = 3;

/** Runs `callback`, and resolves when the app has rendered its consequences. */
export const runStep = async callback => {
  let result;
  await act(async () => {
    result = await runAndFlush(callback);
  });
  for (let depth = 0; depth < QUERY_DEPTH; depth += 1) {
    await act(flushPromises);
  }
  return result;
};

/**
 * Renders the real navigator, inside the component `wrapper` if there is one.
 * The other options and the result are those of `createTestContext`.
 */
export const renderApp = async ({ wrapper, ...options } = {}) => {
  const services = {
    ...(await createTestServices(options)),
    dateTimePicker: createFakeDateTimePicker(),
  };
  const testContext = createContextForServices(services, runStep);

  render(<App runtime={testContext.runtime} />, { wrapper });
  await runStep(flushPromises);
  return testContext;
};

export const getButton = name => screen.getByRole('button', { name });

export const expectAlert = message =>
  expect(screen.getByRole('alert')).toHaveTextContent(message);

export const pressControl = (role, name) =>
  runStep(() => fireEvent.press(screen.getByRole(role, { name })));

export const pressButton = name => pressControl('button', name);

/** Does not await the handler, so that a test can inspect a suspended operation. */
export const pressButtonWithoutWaiting = name =>
  runStep(() => {
    fireEvent.press(getButton(name));
  });

export const openTab = name => pressControl('tab', name);

export const typeText = (label, text) =>
  runStep(() => fireEvent.changeText(screen.getByLabelText(label), text));

/** Confirms an open DateTimePickerSheet with 'HH:mm' or 'YYYY-MM-DD'. */
export const pickDateOrTime = async text => {
  await typeText(text.includes(':') ? 'Time' : 'Date', text);
  await pressButton('Done');
};
