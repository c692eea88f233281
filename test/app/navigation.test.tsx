import { act, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { pressButton, pressControl, renderApp } from '../support/renderApp';

/** From the bottom of the stack. */
function getNativeScreens() {
  return screen.root!.queryAll(({ props }) => 'stackPresentation' in props);
}

function getScreenProps(propName: string) {
  return getNativeScreens().map(({ props }) => props[propName]);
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

describe('the route of a sheet', () => {
  it('enters without a fade, which would leave its glass flat on iOS', async () => {
    await pressButton('Filters');

    expect(getScreenProps('stackAnimation')[1]).toBe('none');
  });

  it('exits with a fade', async () => {
    await pressButton('Filters');

    await act(() => getNativeScreens()[1].props.onAppear({ nativeEvent: {} }));

    expect(getScreenProps('stackAnimation')[1]).toBe('fade');
  });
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
