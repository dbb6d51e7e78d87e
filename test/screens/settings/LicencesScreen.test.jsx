import { screen } from '@testing-library/react-native';
import licences from '../../../assets/licences.json';
import packageInfo from '../../../package.json';
import { openTab, pressButton, renderApp } from '../../support/renderApp';

describe('LicencesScreen', () => {
  it('shows the text of a licence', async () => {
    await renderApp();
    await openTab('Settings');
    await pressButton('About');
    await pressButton('Licences');

    await pressButton('Reddit Sans');

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });

  it('lists every dependency', () => {
    const listedNames = licences.map(licence => licence.name);

    expect(listedNames).toEqual(
      expect.arrayContaining(Object.keys(packageInfo.dependencies)),
    );
  });
});
