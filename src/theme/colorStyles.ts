import { StyleSheet, type TextStyle } from 'react-native';
import { colors, type ColorName } from '.';

/** Returns a look-up of shared styles. react-native-web compiles an inline style again on every render. */
function createColorStyleGetter(property: 'color' | 'backgroundColor') {
  const stylesByName: Partial<Record<ColorName, TextStyle>> = {};
  return (name: ColorName) =>
    (stylesByName[name] ??= StyleSheet.create({
      style: { [property]: colors[name] },
    }).style);
}

export const getTextColorStyle = createColorStyleGetter('color');
export const getBackgroundStyle = createColorStyleGetter('backgroundColor');
