import { fireEvent, screen } from '@testing-library/react-native';

import { createAlertServices, type AlertServicesOptions } from './alertDriver';
import type { TestServices } from './createTestServices';
import { launchApp, pressButton } from './renderApp';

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
