import type { ComponentProps } from 'react';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import { EmptyNote } from '../common';

type SearchInsteadProps = Omit<ComponentProps<typeof EmptyNote>, 'action'> & { kind: 'races' | 'courses' };

/** An empty list, with a button to the search that can fill it. */
export function SearchInstead({ kind, ...note }: SearchInsteadProps) {
  const { t } = useTexts();
  const action = { label: t(`search.start.${kind}`), onPress: () => openScreen('Search', { kind }) };
  return <EmptyNote {...note} action={action} />;
}
