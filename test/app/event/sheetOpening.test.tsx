import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { ARCHIVE_QUERY_NAME } from '@/store/archiveStore';

import { renderEventSheet } from '../../support/eventSheet';
import { pressButton } from '../../support/renderApp';

it('mounts "In history" only once the sheet is expanded', async () => {
  await renderEventSheet({ magnitude: 7 });
  expect(screen.queryByText('In history')).toBeNull();

  await pressButton('Show more');

  expect(screen.getByText('In history')).toBeVisible();
});

describe('when Details would start below the half sheet', () => {
  let app;
  beforeEach(async () => {
    View.prototype.offsetTop = 2000;
    app = await renderEventSheet();
  });
  afterEach(() => {
    delete View.prototype.offsetTop;
  });

  it('opens without it', () => {
    expect(screen.queryByText('Details')).toBeNull();
  });

  it('opens without loading the archive', () => {
    expect(app.stores.queryClient.getQueriesData({ queryKey: [ARCHIVE_QUERY_NAME] })).toEqual([]);
  });

  it('mounts it when the sheet is expanded', async () => {
    await pressButton('Show more');

    expect(screen.getByText('Details')).toBeVisible();
  });
});
