import { screen } from '@testing-library/react-native';
import { buildGroup } from '../../support/builders';
import { pressButton, renderApp } from '../../support/renderApp';

describe('ReorderGroupsScreen', () => {
  it('changes the order of the groups on Today', async () => {
    await renderApp({
      records: {
        groups: [
          buildGroup(),
          buildGroup({ id: 'rest', name: 'Rest', sortOrder: 1 }),
        ],
      },
    });
    await pressButton('Options for Daily');
    await pressButton('Reorder groups');

    await pressButton('Move Rest up');
    await pressButton('Back');

    const [firstMenuButton] = screen.getAllByRole('button', {
      name: /^Options for/,
    });
    expect(firstMenuButton).toHaveAccessibleName('Options for Rest');
  });
});
