import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

it('shows the scale bar and the OpenStreetMap credit only with the vector map', async () => {
  const { stores } = await renderApp();
  expect(screen.queryByText('© OpenStreetMap')).not.toBeOnTheScreen();

  await act(() => stores.globe.getState().controller!.flyTo({ distanceKm: 900 }));

  expect(screen.getByText('© OpenStreetMap')).toBeOnTheScreen();
  expect(screen.getByTestId('scale-bar')).toHaveAccessibleName('Map scale: 50 km');
});

it('shows the credit without the scale bar in the depth view', async () => {
  const { stores } = await renderApp({ tier: 'pro' });
  await act(() => stores.globe.getState().setMode({ kind: 'depth' }));

  await act(() => stores.globe.getState().controller!.flyTo({ distanceKm: 900 }));

  expect(screen.getByText('© OpenStreetMap')).toBeOnTheScreen();
  expect(screen.queryByTestId('scale-bar')).not.toBeOnTheScreen();
});
