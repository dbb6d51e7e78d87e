import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SECOND_MS } from '../../../src/domain/durations';
import { buildEntry } from '../../support/builders';
import { buildRecords } from '../../support/buildRecords';
import { pressButton, renderApp } from '../../support/renderApp';

const listElements = () => screen.root.findAll(() => true);

/** Profiles Today from 09:45:13, with Deep work running since 09:00. */
const renderProfiledApp = async () => {
  const handleRender = jest.fn();
  const testContext = await renderApp({
    now: '09:45:12',
    records: buildRecords({ entries: [buildEntry({ end: null })] }),
    wrapper: ({ children }) => (
      <Profiler id="App" onRender={handleRender}>
        {children}
      </Profiler>
    ),
  });
  await testContext.advanceTime(SECOND_MS);
  handleRender.mockClear();

  // A component that re-renders gives each of its elements a new props object.
  const initialProps = new Set(listElements().map(element => element.props));
  const listNewProps = () =>
    listElements()
      .map(element => element.props)
      .filter(props => !initialProps.has(props));

  return { ...testContext, handleRender, listNewProps };
};

describe('what Today re-renders', () => {
  it('is only the digits for a timer tick', async () => {
    const testContext = await renderProfiledApp();

    await testContext.advanceTime(SECOND_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('45:14');
    expect(testContext.handleRender).toHaveBeenCalledTimes(1);
    expect(testContext.listNewProps().map(Object.keys)).toEqual([]);
  });

  it('excludes other activities and running timers for a log', async () => {
    const testContext = await renderProfiledApp();

    await pressButton('Log Coffee');

    const labels = testContext.listNewProps().map(props => props['aria-label']);
    expect(labels).toContain('Log Coffee');
    expect(labels).not.toContain('Log Meeting');
    expect(labels).not.toContain('Stop Deep work');
  });
});
