import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import {
  BASIC_CATALOG,
  buildMoment,
  buildReflection,
} from '../../support/builders';
import {
  pressButton,
  renderApp,
  runStep,
  typeText,
} from '../../support/renderApp';

const renderSearch = async (input, records) => {
  const testContext = await renderApp({
    records: { ...BASIC_CATALOG, ...records },
  });
  await pressButton('Search');
  await typeText('Search your records', input);
  return testContext;
};

describe('SearchScreen', () => {
  it('highlights the match in its original spelling', async () => {
    await renderSearch('CAFE', {
      entries: [buildMoment({ note: 'At the café today' })],
    });

    expect(screen.getByText('café')).toBeOnTheScreen();
  });

  it('reports that nothing matches', async () => {
    await renderSearch('%', { entries: [buildMoment()] });

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('opens a reflection from its result', async () => {
    await renderSearch('calm', { reflections: [buildReflection()] });

    await pressButton('Today, Reflection');

    expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue(
      'A calm day.',
    );
  });

  it('removes the result of an entry that was deleted', async () => {
    await renderSearch('coffee', { entries: [buildMoment()] });

    await pressButton('Today, Coffee, 09:00');
    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const { advanceTime } = await renderSearch('coffee', {
      entries: range(10, 41).map(minute =>
        buildMoment({ start: `09:${minute}` }),
      ),
    });
    await advanceTime(1000);

    await runStep(() =>
      fireEvent.scroll(screen.getByLabelText('Today, Coffee, 09:40'), {
        nativeEvent: { contentOffset: { x: 0, y: 2200 } },
      }),
    );

    expect(screen.getByLabelText('Today, Coffee, 09:10')).toBeOnTheScreen();
  });
});
