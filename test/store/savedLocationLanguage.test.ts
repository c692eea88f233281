import { createSavedLocation } from '@/domain/savedLocation';
import { createStores } from '@/store/createStores';

import { createTestServices } from '../support/createTestServices';

async function saveSendai() {
  const stores = createStores(createTestServices());
  await stores.locale.getState().loadGazetteer();
  const circle = { center: { latitude: 38.27, longitude: 140.87 }, radiusKm: 10 };
  const [town] = stores.locale.getState().gazetteer.findLargestTownsInCircle(circle, 1);
  const location = createSavedLocation(town);
  stores.savedLocations.getState().addLocation(location);
  return { ...stores, locationId: location.id };
}

it('names a saved town and its country in a newly chosen language', async () => {
  const { savedLocations, settings } = await saveSendai();

  settings.getState().updateSettings({ language: 'ja' });

  expect(savedLocations.getState().locations).toMatchObject([
    { name: expect.stringContaining('仙台'), countryName: '日本' },
  ]);
});

it('keeps a typed name when the language changes', async () => {
  const { savedLocations, settings, locationId } = await saveSendai();
  savedLocations.getState().renameLocation(locationId, 'Family');

  settings.getState().updateSettings({ language: 'ja' });

  expect(savedLocations.getState().locations[0].name).toBe('Family');
});
