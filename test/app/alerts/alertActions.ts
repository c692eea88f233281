import { fireEvent, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { View } from 'react-native';

import { createAlertServices, type AlertServicesOptions } from '../../support/alertDriver';
import type { TestServices } from '../../support/createTestServices';
import { launchApp, pressButton } from '../../support/renderApp';

function TimePicker(props) {
  return createElement(View, { ...props, testID: 'time-picker' });
}

export async function launchIntoAlerts(services: TestServices) {
  const app = await launchApp(services, { TimePicker });
  await pressButton('Alerts');
  return app;
}

export async function openAlerts(options?: AlertServicesOptions) {
  return launchIntoAlerts(await createAlertServices(options));
}

/** Opens the editor for a first rule. */
export async function openRuleEditor(options?: AlertServicesOptions) {
  const app = await openAlerts({ rules: [], ...options });
  await pressButton(/^Custom alert/);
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

export async function pickTime(rowName: RegExp, timeOfDay: string) {
  await pressButton(rowName);
  await fireEvent(screen.getByTestId('time-picker'), 'confirm', timeOfDay);
}

export async function subscribeOnPaywall() {
  await pressButton(/^Subscribe/);
  await pressButton('Done');
}
