import { useState } from 'react';
import { CLIP_MARKS, MAX_CLIP_NOTE_LENGTH } from '@domain/clipMarks';
import type { ClipMarking } from '@domain/schemas/member';
import type { Race } from '@domain/schemas/race';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { clipStateOf, markClip } from '@/stores/clips';
import { AppText, FieldFrame, PillButton, RadioChips, Sheet, TextField } from '../common';

function markingOf(race: Race): ClipMarking {
  const clip = clipStateOf(race.id);
  const { mark = null, distanceId = null, note = null } = clip?.isClipped ? clip : {};
  return { mark, distanceId, note };
}

/** However it is closed, what was chosen and typed is saved. Marking a race clips it. */
export function MarkSheet({ race, onClose }: { race: Race; onClose: () => void }) {
  const { t } = useTexts();
  const format = useFormats();
  const [before] = useState(() => markingOf(race));
  const [changes, setChanges] = useState<Partial<ClipMarking>>({});
  const { mark, distanceId, note } = { ...before, ...changes };
  const change = (more: Partial<ClipMarking>) => setChanges({ ...changes, ...more });
  const isTooLong = (note?.length ?? 0) > MAX_CLIP_NOTE_LENGTH;

  function save() {
    if (isTooLong) return;
    if (Object.keys(changes).length > 0) markClip(race, changes);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('season.mark.title')}
      onClose={save}
      footer={<PillButton label={t('common.save')} disabled={isTooLong} onPress={save} />}
    >
      <AppText variant="bodyBold">{format.name(race)}</AppText>
      <FieldFrame label={t('season.mark.status')} hint={t('season.mark.statusHint')}>
        <RadioChips
          wrap
          label={t('season.mark.status')}
          options={[null, ...CLIP_MARKS].map((value) => ({
            value,
            label: t(`season.mark.${value ?? 'none'}`),
          }))}
          value={mark}
          onChange={(chosen) => change({ mark: chosen })}
        />
      </FieldFrame>
      {mark && mark !== 'not_drawn' && race.distances.length > 1 && (
        <FieldFrame label={t('race.distance')}>
          <RadioChips
            wrap
            label={t('race.distance')}
            options={race.distances.map(({ id, label }) => ({ value: id, label }))}
            value={distanceId ?? undefined}
            onChange={(chosen) => change({ distanceId: chosen })}
          />
        </FieldFrame>
      )}
      <TextField
        multiline
        label={t('season.mark.note')}
        hint={t('season.mark.noteHint')}
        error={isTooLong ? t('season.mark.noteTooLong', { count: MAX_CLIP_NOTE_LENGTH }) : null}
        defaultValue={before.note ?? ''}
        onChangeText={(text) => change({ note: text.trim() || null })}
      />
    </Sheet>
  );
}
