import type { CSSProperties } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

interface DomStyle {
  className: string;
  style?: CSSProperties;
}

/** react-native-web's StyleSheet is also the function that turns styles into classes. */
const compile = StyleSheet as unknown as (styles: unknown) => [string, CSSProperties | null];

/** One run of styles, and the longer runs that begin with it. */
interface Run {
  compiled?: DomStyle;
  followedBy?: WeakMap<object, Run>;
}

const NO_STYLES: Run = {};

function extended(run: Run, style: unknown): Run {
  if (!style) return run;
  if (Array.isArray(style)) return style.reduce(extended, run);
  const followedBy = (run.followedBy ??= new WeakMap());
  let longer = followedBy.get(style);
  if (!longer) followedBy.set(style, (longer = {}));
  return longer;
}

/** For a browser: the class and inline style of an element. The same styles in the same order are compiled once. */
export function domStyleOf(styles: StyleProp<TextStyle>): DomStyle {
  const run = extended(NO_STYLES, styles);
  if (!run.compiled) {
    const [className, style] = compile(styles);
    run.compiled = { className, style: style ?? undefined };
  }
  return run.compiled;
}

/** React Native's types know only the styles that phones have. */
export const css = (style: CSSProperties) => style as TextStyle;
