import { createContext, use, useMemo, useRef, type PropsWithChildren } from 'react';
import { View, type ScrollView } from 'react-native';

/** Scrolls a form to a field by its path in the request. `origin` goes on the view that holds all the fields. */
export function useFieldScrolling() {
  const scroll = useRef<ScrollView>(null);
  const origin = useRef<View>(null);
  const fields = useMemo(() => new Map<string, View | null>(), []);

  function scrollToField(path: string) {
    // The errors have yet to be drawn, and they move the fields.
    requestAnimationFrame(() => {
      if (origin.current)
        fields.get(path)?.measureLayout(origin.current, (_x, y) => scroll.current?.scrollTo({ y }));
    });
  }
  return { scroll, origin, fields, scrollToField };
}

export const FieldViews = createContext<Map<string, View | null> | null>(null);

export function FieldAnchor({ path, children }: PropsWithChildren<{ path: string }>) {
  const fields = use(FieldViews);
  return (
    <View collapsable={false} ref={(view) => void fields?.set(path, view)}>
      {children}
    </View>
  );
}
