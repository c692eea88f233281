import { createContext, useContext } from 'react';

import { SCREEN_THEMES, type Theme } from './themes';

export const ThemeContext = createContext<Theme>(SCREEN_THEMES.dark);

/** The theme of the nearest surface: a screen, a sheet or the globe. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}
