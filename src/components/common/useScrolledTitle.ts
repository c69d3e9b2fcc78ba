import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** About where a detail's own title has left the screen. */
const PAST_THE_TITLE = 220;

/** Gives the header this title once the screen is scrolled. Returns what the scroll view needs for that. */
export function useScrolledTitle(title: string | undefined): ScrollViewProps {
  const navigation = use(NavigationContext);
  const [isScrolled, setIsScrolled] = useState(false);
  useEffect(() => {
    if (!title || !isScrolled) return;
    navigation?.setOptions({ headerTitle: title });
    return () => navigation?.setOptions({ headerTitle: undefined });
  }, [navigation, title, isScrolled]);

  if (!title) return {};
  return {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > PAST_THE_TITLE),
  };
}
