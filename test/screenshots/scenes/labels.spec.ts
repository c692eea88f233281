import { createSavedLocation } from '@/domain/savedLocation';

import { loadGazetteer } from '../../../dev/gazetteerFiles';
import { showView } from '../../e2e/support/mapViews';
import { openApp } from '../../e2e/support/openApp';
import { defineScene } from '../defineScene';

const MARMARA = { latitude: 40.8, longitude: 28.4 };
const SAVED_LOCATIONS = [
  { latitude: 41.014, longitude: 28.95 },
  { latitude: 40.978, longitude: 27.511 },
].map(point => createSavedLocation(loadGazetteer().findNamingTown(point)!));

defineScene('labels-marmara', async ({ page }, saveStep) => {
  await openApp(page, { location: '41.02,28.58' });
  await page.evaluate(
    locations => locations.forEach(window.preview.stores.savedLocations.getState().addLocation),
    SAVED_LOCATIONS,
  );
  for (const viewWidthKm of [4000, 1500, 600, 250, 80]) {
    await showView(page, MARMARA, viewWidthKm);
    await saveStep(`${viewWidthKm}-km`);
  }
});
