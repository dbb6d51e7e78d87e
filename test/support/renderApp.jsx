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

/** Renders the real navigator. Takes and returns what `createTestContext` does. */
export const renderApp = async (options = {}) => {
  const services = {
    ...(await createTestServices(options)),
    dateTimePicker: createFakeDateTimePicker(),
  };
  const testContext = createContextForServices(services, runStep);

  render(<App runtime={testContext.runtime} />);
  await runStep(flushPromises);
  return testContext;
};

export const pressControl = (role, name) =>
  runStep(() => fireEvent.press(screen.getByRole(role, { name })));

export const pressButton = name => pressControl('button', name);

export const openTab = name => pressControl('tab', name);

export const typeText = (label, text) =>
  runStep(() => fireEvent.changeText(screen.getByLabelText(label), text));

/** Confirms an open DateTimePickerSheet with 'HH:mm' or 'YYYY-MM-DD'. */
export const pickDateOrTime = async text => {
  await typeText(text.includes(':') ? 'Time' : 'Date', text);
  await pressButton('Done');
};
