import { tokyoDate } from '@domain/time';
import type { SearchKind } from '@domain/vocabulary';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { usePreferences } from '@/stores/preferences';
import { searchFrom, useParkedSearches } from '@/stores/searches';
import type { ScreenProps } from '@/types/navigation';
import type { Criteria, Wording } from '@/utils/search/filter';
import { tidyKeyword } from '@/utils/search/keyword';
import { readSearch } from '@/utils/search/search';
import { useClock } from './useClock';

/** Long enough to pass over the keystrokes of one kana, and short enough that results seem to follow the typing. */
const TYPING_PAUSE_MS = 120;

export function useWording(): Wording {
  const { t, language } = useTexts();
  return { t, language, format: useFormats(), today: useClock(tokyoDate) };
}

/** The search lives in the screen's address, so every state of it has a link. */
export function useSearch({ route: { params }, navigation }: ScreenProps<'Search'>) {
  const mine = usePreferences();
  return useMemo(() => {
    const search = readSearch(params, mine);
    const show = (criteria: Criteria) => navigation.replaceParams(searchFrom(criteria));
    const change = (changes: Criteria) => show({ ...search, ...changes });

    function switchTo(kind: SearchKind) {
      useParkedSearches.setState({ [search.kind]: search });
      show({ ...useParkedSearches.getState()[kind], kind, q: search.q });
    }

    return { search, show, change, switchTo };
  }, [params, mine, navigation]);
}

/**
 * The text of the keyword field. It reaches the search after a pause in the typing, and the search replaces it only
 * with a keyword that came from elsewhere: a late echo must not undo the next keystroke.
 */
export function useTypedKeyword(keyword: string, onKeyword: (keyword: string) => void) {
  const [{ text, seen, sent }, setField] = useState({ text: keyword, seen: keyword, sent: keyword });
  if (keyword !== seen) setField({ text: keyword === sent ? text : keyword, seen: keyword, sent: keyword });

  function send(): string {
    const tidied = tidyKeyword(text);
    if (tidied !== sent) {
      setField((field) => ({ ...field, sent: tidied }));
      onKeyword(tidied);
    }
    return tidied;
  }

  const sendAfterPause = useEffectEvent(send);
  useEffect(() => {
    const timer = setTimeout(() => sendAfterPause(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return { text, type: (typed: string) => setField((field) => ({ ...field, text: typed })), send };
}
