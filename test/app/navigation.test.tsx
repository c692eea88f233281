import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { pressButton, pressControl, renderApp } from '../support/renderApp';

/** `propName` of each native screen, from the bottom of the stack. */
function getScreenProps(propName: string) {
  return screen
    .root!.queryAll(({ props }) => 'stackPresentation' in props)
    .map(({ props }) => props[propName]);
}

beforeEach(() => renderApp());

it('pushes a screen above the globe', async () => {
  await pressButton('Settings');

  expect(getScreenProps('stackPresentation')).toEqual(['push', 'push']);
});

it('presents a screen above a sheet as a full-screen modal', async () => {
  await pressButton('Filters');

  await pressControl('radio', /^7 d/);

  expect(getScreenProps('stackPresentation')).toEqual([
    'push',
    'transparentModal',
    'fullScreenModal',
  ]);
});

it.each([
  [['Filters'], ['light', 'light']],
  [
    ['List', 'Filters'],
    ['light', 'dark', 'dark'],
  ],
])('in the light theme, after %j the status bar styles are %j', async (buttonNames, expected) => {
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  expect(getScreenProps('statusBarStyle')).toEqual(expected);
});

it('applies the chosen theme to native views', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await pressButton('Settings');

  await pressControl('radio', 'Dark');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
