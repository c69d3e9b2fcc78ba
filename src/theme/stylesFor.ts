import { StyleSheet, type TextStyle } from 'react-native';
import { remembered } from '@domain/remembered';

/**
 * A style for each token, to be made into a sheet. A browser then gets a class, where a style written in place would
 * be worked out again for every element.
 */
export const stylesFor = <Name extends string, Token, Style extends TextStyle>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => Style,
) =>
  Object.fromEntries(Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)])) as Record<
    Name,
    Style
  >;

/** The same for values that are not listed beforehand, such as an icon's sizes. */
export const styleFor = <Value, Style extends TextStyle>(styleOf: (value: Value) => Style) =>
  remembered((value: Value) => StyleSheet.create({ style: styleOf(value) }).style);
