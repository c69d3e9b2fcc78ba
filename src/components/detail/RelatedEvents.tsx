import { useState } from 'react';
import type { RunEvent } from '@domain/schemas/event';
import { useTexts } from '@/i18n';
import { PillButton, TitledSection } from '../common';
import { ClippableEventRow } from '../event/ClippableEventRow';

const SHOWN_WHILE_FOLDED = 3;

interface RelatedEventsProps {
  title: string;
  events: readonly RunEvent[];
  /** Shows the first few until more are asked for. */
  folded?: boolean;
}

export function RelatedEvents({ title, events, folded }: RelatedEventsProps) {
  const { t } = useTexts();
  const [isUnfolded, setUnfolded] = useState(false);
  if (events.length === 0) return null;

  const shown = folded && !isUnfolded ? events.slice(0, SHOWN_WHILE_FOLDED) : events;
  return (
    <TitledSection title={title} icon="people" tone="info">
      {shown.map((event) => (
        <ClippableEventRow key={event.id} event={event} />
      ))}
      {shown.length < events.length && (
        <PillButton
          kind="secondary"
          size="small"
          label={t('common.showMore')}
          onPress={() => setUnfolded(true)}
        />
      )}
    </TitledSection>
  );
}
