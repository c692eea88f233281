import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Report } from '@/domain/quakeEvent';

import type { TestServicesOptions } from './createTestServices';
import { createReport } from './factories';
import { renderApp } from './renderApp';

export function getEventSheet() {
  return within(screen.getByTestId('event-sheet'));
}

export async function pressMarker(reportId: string) {
  await fireEvent.press(await screen.findByText(new RegExp(`^Marker .* ${reportId}$`)));
}

/** Starts the app with one report besides `options.reports`, and opens that report's sheet. */
export async function renderEventSheet(
  overrides: Partial<Report> = {},
  options: TestServicesOptions = {},
) {
  const report = createReport(overrides);
  const app = await renderApp({ ...options, reports: [report, ...(options.reports ?? [])] });
  await pressMarker(report.id);
  return { ...app, report };
}
