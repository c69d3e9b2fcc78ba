import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useAppTheme } from '@/theme';

/** A `refreshControl` that spins only for a pull, never for a refetch in the background. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const { colors } = useAppTheme();
  const [pulled, setPulled] = useState(false);
  if (!refresh || Platform.OS === 'web') return undefined;

  function onRefresh() {
    setPulled(true);
    void Promise.resolve(refresh?.()).finally(() => setPulled(false));
  }
  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={onRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
    />
  );
}
