import { randomUUID } from 'expo-crypto';
import type { FormSectionProps } from '@/hooks/useEntryForm';
import { usePersonTexts } from '@/hooks/usePersonTexts';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { addEntry, removeEntry } from '@/utils/form/edits';
import { Column, Grow, IconButton, Inline, NoticeBanner, PillButton, SectionHead } from '../common';
import { DistanceField, type EntrySectionProps } from './DistanceField';
import { RoundFields } from './RoundFields';
import { WhoRunsField } from './WhoRunsField';

function EntrySection(props: EntrySectionProps) {
  const { t } = useTexts();
  const format = useFormats();
  const { nameOf } = usePersonTexts();
  const { form, entry } = props;
  const title = t('form.entryNumber', { number: entry.position + 1 });
  if (entry.made) {
    const message = format.joined(entry.distance?.label, ...entry.runners.map(nameOf));
    return <NoticeBanner tone="success" title={t('form.entryMade', { title })} message={message} />;
  }
  return (
    <Column gap="xxl">
      {form.entries.length > 1 && (
        <Inline>
          <Grow>
            <SectionHead icon="flag" title={title} />
          </Grow>
          <IconButton
            icon="close"
            filled
            size="small"
            label={t('common.remove', { name: title })}
            // One that may exist stays in view until that is known.
            disabled={!!entry.drafted.sent}
            onPress={() => form.edit(removeEntry(entry))}
          />
        </Inline>
      )}
      <DistanceField {...props} />
      {!form.setting.changed && <RoundFields {...props} />}
      <WhoRunsField {...props} />
    </Column>
  );
}

/** Which distance, and who runs it. A family adds another for those who run something else. */
export function EntrySections({ form, errors }: FormSectionProps) {
  const { t } = useTexts();
  const { entries, setting } = form;
  const { race, changed } = setting;
  const hasCompany = entries.some(({ runners }) => runners.some(({ isMember }) => !isMember));
  const mayAdd =
    !changed &&
    !!race &&
    entries.length < race.distances.length &&
    entries.every(({ distance }) => distance) &&
    (hasCompany || setting.known.companions.length > 0 || race.allowsSeveralDistances);

  return (
    <>
      {entries.map((entry) => (
        <EntrySection key={entry.drafted.idempotencyKey} form={form} errors={errors} entry={entry} />
      ))}
      {mayAdd && (
        <PillButton
          kind="secondary"
          icon="add"
          label={t('form.addEntry')}
          onPress={() => form.edit(addEntry(randomUUID()))}
        />
      )}
    </>
  );
}
