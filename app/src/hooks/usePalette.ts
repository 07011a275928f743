import { mapValues } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type Scheme } from '../constants/theme';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** Builds a stylesheet once per scheme, and gives the hook that picks the current one. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet,
): () => Sheet {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles(): Sheet {
    return sheets[useScheme()];
  };
}

/** A text style for each colour. A browser gets these as classes, which cost less than a colour set in place. */
export const useTextColors = themedStyles(palette =>
  mapValues(palette, color => ({ color })),
);
