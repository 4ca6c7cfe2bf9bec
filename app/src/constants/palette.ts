import {memoize} from 'es-toolkit';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {officePalette, type Palette} from './theme';

export const PaletteContext = createContext(officePalette);

export const usePalette = () => useContext(PaletteContext);

/** Returns a hook for a style sheet that is built once for each palette. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) => {
  const sheetFor = memoize((palette: Palette) =>
    StyleSheet.create(build(palette)),
  );
  return function useStyles() {
    return sheetFor(usePalette());
  };
};
