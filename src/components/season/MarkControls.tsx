import { useState, type ReactNode } from 'react';
import type { ClipMark } from '@domain/clipMarks';
import type { Race } from '@domain/schemas/race';
import { useClips } from '@/hooks/useClips';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { asMember } from '@/stores/signIn';
import type { Tone } from '@/theme';
import { IconButton, LinkRow, PillButton, RowGroup, StatusTag } from '../common';
import { MarkSheet } from './MarkSheet';

const MARK_TONES: Record<ClipMark, Tone> = {
  applied: 'info',
  drawn: 'success',
  not_drawn: 'neutral',
  entered_elsewhere: 'success',
};

export function MarkTag({ mark }: { mark: ClipMark }) {
  const { t } = useTexts();
  return <StatusTag tone={MARK_TONES[mark]} label={t(`season.mark.${mark}`)} />;
}

/** Gives its child the way to open the sheet. A guest signs in first. */
function Marking({ race, children }: { race: Race; children: (open: () => void) => ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {children(() => asMember(() => setOpen(true)))}
      {isOpen && <MarkSheet race={race} onClose={() => setOpen(false)} />}
    </>
  );
}

export function MarkButton({ race, compact }: { race: Race; compact?: boolean }) {
  const { t } = useTexts();
  const name = t('season.mark.titleOf', { name: useFormats().name(race) });
  const look = { icon: 'create-outline', size: 'small' } as const;
  return (
    <Marking race={race}>
      {(open) =>
        compact ? (
          <IconButton {...look} color="textSecond" label={name} onPress={open} />
        ) : (
          <PillButton
            {...look}
            kind="quiet"
            label={t('season.mark.title')}
            spokenLabel={name}
            onPress={open}
          />
        )
      }
    </Marking>
  );
}

/** On a race's page, where it is clipped or takes entries somewhere else. */
export function MarkRow({ race }: { race: Race }) {
  const { t } = useTexts();
  const clip = useClips({ quiet: true }).clips.find(({ id }) => id === race.id);
  if (!clip && !race.rounds.some(({ method }) => method === 'elsewhere')) return null;
  return (
    <Marking race={race}>
      {(open) => (
        <RowGroup>
          <LinkRow
            icon="create"
            tone={clip?.mark ? MARK_TONES[clip.mark] : 'neutral'}
            label={t(`season.mark.${clip?.mark ?? 'title'}`)}
            detail={clip?.note ?? t(clip?.mark ? 'season.mark.title' : 'season.mark.lead')}
            onPress={open}
          />
        </RowGroup>
      )}
    </Marking>
  );
}
