import { screen } from '@testing-library/react-native';

import { renderEventSheet } from '../../support/eventSheet';
import { pressButton } from '../../support/renderApp';

it('mounts "In history" only once the sheet is expanded', async () => {
  await renderEventSheet({ magnitude: 7 });
  expect(screen.queryByText('In history')).toBeNull();

  await pressButton('Show more');

  expect(screen.getByText('In history')).toBeVisible();
});
