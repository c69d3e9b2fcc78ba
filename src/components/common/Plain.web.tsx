// react-native-web readies each View, Text and Pressable for gestures, measuring and a hundred props, and gives each a layer of its
// own to paint. That was most of the cost of a row. These are bare elements with the same styles.
import type { MouseEventHandler } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { styleFor } from '@/theme';
import { css, domStyleOf } from './domStyle';
import type { PlainButtonProps, PlainTextProps, PlainViewProps } from './plainProps';

function attributesOf(props: PlainViewProps, styles: StyleProp<TextStyle>) {
  const { className, style } = domStyleOf(styles);
  return {
    className,
    style,
    role: props.role,
    'aria-label': props['aria-label'],
    'aria-hidden': props['aria-hidden'],
    'aria-live': props['aria-live'],
    'data-testid': props.testID,
    children: props.children,
  };
}

export const PlainView = (props: PlainViewProps) => (
  <div {...attributesOf(props, [styles.view$raw, props.style])} />
);

export function PlainText(props: PlainTextProps) {
  const { role, numberOfLines, selectable, style } = props;
  const Element = role === 'heading' ? (`h${props['aria-level'] ?? 1}` as const) : 'span';
  const cut = !!numberOfLines && cutAfter(numberOfLines);
  return <Element {...attributesOf(props, [styles.text$raw, cut, style, selectable && styles.selectable])} />;
}

/** A real button in every role, so the browser answers Enter and the space bar. The page's own style dims a pressed one. */
export function PlainButton(props: PlainButtonProps) {
  const { disabled, onPress } = props;
  return (
    <button
      {...attributesOf(props, [styles.view$raw, styles.button$raw, props.style, disabled && styles.disabled])}
      type="button"
      disabled={disabled}
      aria-disabled={disabled || undefined}
      aria-checked={props['aria-checked']}
      aria-busy={props['aria-busy']}
      aria-valuetext={props['aria-valuetext']}
      onClick={onPress as unknown as MouseEventHandler}
    />
  );
}

const cutAfter = styleFor((lines: number) =>
  css({
    maxWidth: '100%',
    textOverflow: 'ellipsis',
    ...(lines === 1
      ? { overflow: 'hidden', whiteSpace: 'nowrap', overflowWrap: 'normal' }
      : { overflow: 'clip', display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: lines }),
  }),
);

// A name that ends in $raw becomes one class, which every other style overrides.
const styles = StyleSheet.create({
  view$raw: css({
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    minWidth: 0,
    minHeight: 0,
    boxSizing: 'border-box',
    border: '0 solid',
  }),
  text$raw: css({
    margin: 0,
    boxSizing: 'border-box',
    fontWeight: 'normal',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    overflowWrap: 'break-word',
  }),
  button$raw: css({
    alignItems: 'stretch',
    margin: 0,
    padding: 0,
    backgroundColor: 'transparent',
    cursor: 'pointer',
    touchAction: 'manipulation',
  }),
  disabled: { cursor: 'auto' },
  selectable: { userSelect: 'text' },
});
