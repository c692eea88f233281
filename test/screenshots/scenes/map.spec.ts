import { showView } from '../../e2e/support/mapViews';
import { openApp } from '../../e2e/support/openApp';
import { defineScene } from '../defineScene';

const TARGETS = {
  marmara: { latitude: 40.85, longitude: 28.6 },
  'san-francisco': { latitude: 37.77, longitude: -122.27 },
  tokyo: { latitude: 35.55, longitude: 139.8 },
  naples: { latitude: 40.8, longitude: 14.2 },
  santiago: { latitude: -33.45, longitude: -70.67 },
  java: { latitude: -6.25, longitude: 106.8 },
  fiji: { latitude: -16.7, longitude: 179.95 },
};
const VIEW_WIDTHS_KM = [600, 250, 60];
const TILTS_DEGREES = { flat: 0, tilted: 60 };

for (const [name, target] of Object.entries(TARGETS)) {
  defineScene(`map-${name}`, async ({ page }, saveStep) => {
    await openApp(page);
    for (const [tiltName, tiltDegrees] of Object.entries(TILTS_DEGREES)) {
      for (const viewWidthKm of VIEW_WIDTHS_KM) {
        await showView(page, target, viewWidthKm, tiltDegrees);
        await saveStep(`${viewWidthKm}-km-${tiltName}`);
      }
    }
  });
}
