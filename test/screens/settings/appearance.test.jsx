import { openTab, pressControl, renderApp } from '../../support/renderApp';

describe('the Appearance setting', () => {
  it('applies to the system dialogs of the app', async () => {
    const { services } = await renderApp();
    await openTab('Settings');

    await pressControl('radio', 'Dark');

    expect(services.systemAppearance.state.appearance).toBe('dark');
  });
});
