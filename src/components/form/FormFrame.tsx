import { createContext, use, useMemo, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';
import type { FormProblem } from '@domain/form/typing';
import { useTexts } from '@/i18n';
import { serverNow } from '@/services/serverClock';
import type { SPACE } from '@/theme';
import { Column, ScreenFrame } from '../common';

type Fields = Map<string, View | null>;

const FieldViews = createContext<Fields | null>(null);

/** Marks where a field is, by its path in the request, so that the form can scroll to its problem. */
export function FieldAnchor({ path, children }: PropsWithChildren<{ path: string }>) {
  const fields = use(FieldViews);
  return (
    <View
      collapsable={false}
      ref={(view) => {
        fields?.set(path, view);
        return () => void fields?.delete(path);
      }}
    >
      {children}
    </View>
  );
}

/** Holds a form's problems back until its first `check`, and from then on shows them as they stand. */
export function useFormCheck(problemsAt: (now: number) => FormProblem[], startsChecked = false) {
  const { language } = useTexts();
  const [isChecked, setChecked] = useState(startsChecked);
  const scroll = useRef<ScrollView>(null);
  const origin = useRef<View>(null);
  const fields = useMemo<Fields>(() => new Map(), []);

  // Reversed, so that of a field's problems the first is kept.
  const shown = isChecked ? problemsAt(serverNow()).reverse() : [];
  const errors = Object.fromEntries(shown.map(({ field, message }) => [field, message[language]]));

  async function scrollToTopmost(paths: string[]) {
    const form = origin.current;
    const views = paths.flatMap((path) => fields.get(path) ?? []);
    if (!form || views.length === 0) return;
    const tops = await Promise.all(
      views.map((view) => new Promise<number>((found) => view.measureLayout(form, (_x, y) => found(y)))),
    );
    scroll.current?.scrollTo({ y: Math.min(...tops) });
  }

  function check(): boolean {
    const paths = problemsAt(serverNow()).map(({ field }) => field);
    Keyboard.dismiss();
    setChecked(true);
    // The errors have yet to be drawn, and they move the fields.
    requestAnimationFrame(() => void scrollToTopmost(paths));
    return paths.length === 0;
  }
  return { errors, check, views: { scroll, origin, fields } };
}

interface FormFrameProps {
  checking: ReturnType<typeof useFormCheck>;
  actionBar: ReactNode;
  gap?: keyof typeof SPACE;
}

export function FormFrame({ checking, actionBar, gap = 'xxl', children }: PropsWithChildren<FormFrameProps>) {
  const { scroll, origin, fields } = checking.views;
  return (
    <ScreenFrame scrollRef={scroll} actionBar={actionBar}>
      <FieldViews value={fields}>
        <View ref={origin} collapsable={false}>
          <Column gap={gap}>{children}</Column>
        </View>
      </FieldViews>
    </ScreenFrame>
  );
}
