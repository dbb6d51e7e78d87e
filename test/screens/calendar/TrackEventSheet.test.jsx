import { screen } from '@testing-library/react-native';
import { buildCalendarEvent } from '../../support/buildCalendarEvent';
import { buildGroup } from '../../support/builders';
import { pressButton, pressControl, typeText } from '../../support/renderApp';
import { renderCalendarApp } from '../../support/renderCalendarApp';

const openTrackSheet = async options => {
  const testContext = await renderCalendarApp({
    settings: { opensEntrySheet: false },
    ...options,
  });
  await pressButton(/^Track /);
  return testContext;
};

describe('TrackEventSheet', () => {
  it('creates an activity with the title of the event', async () => {
    await openTrackSheet();

    await pressButton('Track');

    expect(
      screen.getByRole('button', { name: 'Start Design review' }),
    ).toBeOnTheScreen();
  });

  it('replaces Track with Tracked', async () => {
    await openTrackSheet();

    await pressButton('Track');

    expect(screen.getByText('Tracked')).toBeOnTheScreen();
    expect(screen.queryByText('Track')).not.toBeOnTheScreen();
  });

  it('tracks the event as an existing activity', async () => {
    const { listEntries } = await openTrackSheet();

    await pressButton('Use an existing activity');
    await pressControl('radio', 'Meeting');

    expect(await listEntries()).toMatchObject([{ activityId: 'meeting' }]);
  });

  it('does not count the time of an event after now', async () => {
    await openTrackSheet({
      events: [buildCalendarEvent({ start: '14:10', end: '16:00' })],
    });

    await pressButton('Track');

    expect(screen.getByText('20m today')).toBeOnTheScreen();
  });

  it('saves a note for an event that has not ended', async () => {
    const { listEntries } = await openTrackSheet({
      settings: { opensEntrySheet: true },
      events: [buildCalendarEvent({ start: '18:30', end: '19:30' })],
    });
    await pressButton('Track');

    await typeText('Note', 'Bring the sketches');
    await pressButton('Save');

    expect(await listEntries()).toMatchObject([{ note: 'Bring the sketches' }]);
  });

  it('offers Track again after Undo in the entry sheet', async () => {
    await openTrackSheet({ settings: { opensEntrySheet: true } });
    await pressButton('Track');

    await pressButton('Undo');

    expect(
      screen.getByRole('button', { name: 'Track Design review' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter a name.'],
    ['x'.repeat(45), 'Use at most 40 characters. This is 5 over.'],
  ])('asks the user to edit the title %j', async (title, message) => {
    await openTrackSheet({ events: [buildCalendarEvent({ title })] });

    await pressButton('Track');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Activity name')).toHaveProp('value', title);
  });

  it('asks for a group when there are several', async () => {
    await openTrackSheet({
      records: { groups: [buildGroup(), buildGroup({ id: 'other' })] },
    });

    await pressButton('Track');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a group.');
  });

  it('keeps the typed name when the write fails', async () => {
    const { services } = await openTrackSheet();
    await typeText('Activity name', 'Reviews');
    services.storage.state.writeError = new Error('disk full');

    await pressButton('Track');

    expect(screen.getByLabelText('Activity name')).toHaveDisplayValue(
      'Reviews',
    );
  });
});
