import { fireEvent, screen } from '@testing-library/react-native';

import { createAlertServices, type AlertServicesOptions } from '../../support/alertDriver';
import type { TestServices } from '../../support/createTestServices';
import { launchApp, pressButton } from '../../support/renderApp';

export async function launchIntoAlerts(services: TestServices) {
  const app = await launchApp(services);
  await pressButton('Alerts');
  return app;
}

export async function openAlerts(options?: AlertServicesOptions) {
  return launchIntoAlerts(await createAlertServices(options));
}

/** Opens the editor for a first rule. */
export async function openRuleEditor(options?: AlertServicesOptions) {
  const app = await openAlerts({ rules: [], ...options });
  await pressButton('New alert');
  return app;
}

/** Adjusts the slider as a screen reader does. A negative `stepCount` lowers the magnitude. */
export async function adjustRuleMagnitude(stepCount: number) {
  for (let stepIndex = 0; stepIndex < Math.abs(stepCount); stepIndex += 1) {
    await fireEvent(screen.getByLabelText('Minimum magnitude'), 'accessibilityAction', {
      nativeEvent: { actionName: stepCount < 0 ? 'decrement' : 'increment' },
    });
  }
}

export function enterText(label: string, text: string) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function saveRuleAs(name: string) {
  await enterText('Name', name);
  await pressButton('Save alert');
}
