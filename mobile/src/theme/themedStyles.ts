import { StyleSheet } from 'react-native';
import { palette, type Palette } from './palette';

export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): Styles => StyleSheet.create(build(palette));
