import { tokyoDate } from '@domain/time';
import type { SearchKind } from '@domain/vocabulary';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { pagedQuery } from '@/services/apiQueries';
import { queryClient } from '@/services/queryCache';
import { usePreferences } from '@/stores/preferences';
import { searchFrom, useParkedSearches } from '@/stores/searches';
import type { ScreenProps } from '@/types/navigation';
import type { Criteria, Wording } from '@/utils/search/filter';
import { tidyKeyword } from '@/utils/search/keyword';
import { apiQueryOf, firstProblem, readSearch, type Search } from '@/utils/search/search';
import { useClock } from './useClock';

/** Long enough to pass over the keystrokes of one kana, and short enough that results seem to follow the typing. */
const TYPING_PAUSE_MS = 120;
/** The results are asked for this far into the pause. Where they come in time, the screen is drawn once and not twice. */
const ASK_AHEAD_MS = 40;

export function useWording(): Wording {
  const { t, language } = useTexts();
  const format = useFormats();
  const today = useClock(tokyoDate);
  return useMemo(() => ({ t, language, format, today }), [t, language, format, today]);
}

/** The results are then on their way while the screen is drawn again for the new search. */
function askAhead(search: Search, wording: Wording): void {
  if (firstProblem(search, wording)) return;
  void queryClient.prefetchInfiniteQuery(
    pagedQuery(`/${search.kind}`, { query: apiQueryOf(search, wording.today) }),
  );
}

/** The search lives in the screen's address, so every state of it has a link. */
export function useSearch({ route: { params }, navigation }: ScreenProps<'Search'>) {
  const mine = usePreferences();
  const wording = useWording();
  return useMemo(() => {
    const search = readSearch(params, mine);

    const foresee = (criteria: Criteria) => askAhead(readSearch(searchFrom(criteria), mine), wording);

    function show(criteria: Criteria) {
      foresee(criteria);
      navigation.replaceParams(searchFrom(criteria));
    }

    const change = (changes: Criteria) => show({ ...search, ...changes });

    function switchTo(kind: SearchKind) {
      useParkedSearches.setState({ [search.kind]: search });
      show({ ...useParkedSearches.getState()[kind], kind, q: search.q });
    }

    return { search, foresee, show, change, switchTo };
  }, [params, mine, wording, navigation]);
}

/**
 * The text of the keyword field. It reaches the search after a pause in the typing, and the search replaces it only
 * with a keyword that came from elsewhere: a late echo must not undo the next keystroke.
 */
export function useTypedKeyword(
  keyword: string,
  onKeyword: (keyword: string) => void,
  onLikely?: (keyword: string) => void,
) {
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
  const foresee = useEffectEvent(() => tidyKeyword(text) !== sent && onLikely?.(tidyKeyword(text)));
  useEffect(() => {
    const timers = [
      setTimeout(() => foresee(), ASK_AHEAD_MS),
      setTimeout(() => sendAfterPause(), TYPING_PAUSE_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [text]);

  return { text, type: (typed: string) => setField((field) => ({ ...field, text: typed })), send };
}
