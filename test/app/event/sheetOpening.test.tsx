import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderEventSheet } from '../../support/eventSheet';
import { pressButton } from '../../support/renderApp';

it('mounts "In history" only once the sheet is expanded', async () => {
  await renderEventSheet({ magnitude: 7 });
  expect(screen.queryByText('In history')).toBeNull();

  await pressButton('Show more');

  expect(screen.getByText('In history')).toBeVisible();
});

describe('when Details would start below the half sheet', () => {
  beforeEach(() => {
    View.prototype.offsetTop = 2000;
    return renderEventSheet();
  });
  afterEach(() => {
    delete View.prototype.offsetTop;
  });

  it('opens without it', () => {
    expect(screen.queryByText('Details')).toBeNull();
  });

  it('mounts it when the sheet is expanded', async () => {
    await pressButton('Show more');

    expect(screen.getByText('Details')).toBeVisible();
  });
});
