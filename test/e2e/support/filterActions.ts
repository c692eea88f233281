import type { Page } from '@playwright/test';

import { getScaleFraction } from '@/components/ui/sliderScale';
import { MAGNITUDE_SCALE } from '@/domain/filters/filter';

export async function dragMinimumMagnitude(page: Page, magnitude: number) {
  // Hovering waits for the sheet to stop moving.
  await page.getByRole('slider', { name: 'Minimum magnitude' }).hover();
  const { x, y, width, height } = (await page.getByTestId('magnitude-slider').boundingBox())!;
  const targetX = x + width * getScaleFraction(magnitude, MAGNITUDE_SCALE);
  await page.mouse.down();
  await page.mouse.move(targetX, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

export async function savePreset(page: Page, name: string) {
  await page.getByRole('button', { name: 'Save this filter' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

export async function pressDialogButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }
}
