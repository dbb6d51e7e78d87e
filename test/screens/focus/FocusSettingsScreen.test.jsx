import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../support/renderApp';
import { renderFocusTab } from '../../support/renderFocusTab';

const renderSettingsScreen = async focus => {
  const testContext = await renderFocusTab({ focus });
  await pressButton('Goal and durations');
  return testContext;
};

describe('FocusSettingsScreen', () => {
  it('shows saved values on the Focus screen', async () => {
    await renderSettingsScreen();

    await typeText('Goal name', 'Thesis');
    await typeText('Focus session', '50');
    await pressButton('Save');

    expect(screen.getByText('Thesis')).toBeOnTheScreen();
    expect(screen.getByText('50:00')).toBeOnTheScreen();
  });

  it('disables Save and states the range for an invalid value', async () => {
    await renderSettingsScreen();

    await typeText('Focus session', '91');

    expect(
      screen.getByText('Enter a whole number from 5 to 90.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it.each([
    ['Increase', '30'],
    ['Decrease', '25'],
  ])('%s moves 27 minutes to %s', async (direction, expectedValue) => {
    await renderSettingsScreen({ focusMin: 27 });

    await pressButton(`${direction} Focus session`);

    expect(screen.getByLabelText('Focus session')).toHaveDisplayValue(
      expectedValue,
    );
  });

  it('asks before discarding a change', async () => {
    await renderSettingsScreen();

    await pressButton('Increase Sessions a day');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the input if the write fails', async () => {
    const { services } = await renderSettingsScreen();
    services.storage.state.writeError = new Error('disk full');

    await typeText('Goal name', 'Thesis');
    await pressButton('Save');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Goal name')).toHaveDisplayValue('Thesis');
  });
});
