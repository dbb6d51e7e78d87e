import { screen } from '@testing-library/react-native';
import { addPhotosToForm } from '../../support/addPhotosToForm';
import { buildReflection } from '../../support/builders';
import { BASELINE_JPEG } from '../../support/jpegFixtures';
import { pressButton, typeText } from '../../support/renderApp';
import { renderDayView } from '../../support/renderDayView';

const typeNewReflection = async text => {
  const testContext = await renderDayView();
  await pressButton('Add a reflection');
  await typeText('Your reflection', text);
  return testContext;
};

const openSavedReflection = async () => {
  await renderDayView({ reflections: [buildReflection()] });
  await pressButton(/^A calm day/);
};

describe('ReflectionEditorScreen', () => {
  it('adds a reflection to Day view', async () => {
    await typeNewReflection('Slept well.');

    await pressButton('Save');

    expect(screen.getByLabelText('Slept well. · 14:30')).toBeOnTheScreen();
  });

  it('adds a reflection that has only a photo', async () => {
    await addPhotosToForm(await typeNewReflection(''), [BASELINE_JPEG]);

    await pressButton('Save');

    expect(screen.getByRole('button', { name: '14:30' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /photo 1/i })).toBeOnTheScreen();
  });

  it('reopens an edited reflection with its new text', async () => {
    await openSavedReflection();
    await typeText('Your reflection', 'A busy day.');
    await pressButton('Save');

    await pressButton(/^A busy day/);

    expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue(
      'A busy day.',
    );
  });

  it('deletes a reflection after confirmation', async () => {
    await openSavedReflection();

    await pressButton('Delete reflection');
    await pressButton('Delete');

    expect(screen.getByText(/^What stood out/)).toBeOnTheScreen();
  });

  it('disables Save and gives the reason above 5,000 code points', async () => {
    await typeNewReflection('a'.repeat(5001));

    expect(screen.getByRole('alert')).toHaveTextContent(
      /up to 5,000 characters/,
    );
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the text when the write fails', async () => {
    const { services } = await typeNewReflection('Slept well.');
    services.storage.state.writeError = new Error('disk full');

    await pressButton('Save');

    expect(screen.getByLabelText('Your reflection')).toHaveDisplayValue(
      'Slept well.',
    );
  });

  it('asks before it discards typed text', async () => {
    await typeNewReflection('Slept well.');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
