import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette, type Scheme } from '../constants/theme';

export function useScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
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
