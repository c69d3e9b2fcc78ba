import type { ReactNode } from 'react';
import { holdsPlace } from '@domain/entryRules';
import { useStandingEntry } from '@/hooks/useEntries';
import { useEntryBarrier } from '@/hooks/useEntryForm';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import { openInBrowser } from '@/services/webPages';
import { useEntryDraft } from '@/stores/entryDrafts';
import { asMember } from '@/stores/signIn';
import type { EntryOffer } from '@/utils/entryOffer';
import { formOf } from '@/utils/entryTarget';
import { AppText, Grow, Inline, PillButton } from '../common';
import { EntryStatusTag } from './EntryTags';
import { WindowLine } from './WindowLine';

/** The action bar of a race's or an event's detail. `leading` stands beside its main button. */
export function EnterBar({ offer, leading }: { offer: EntryOffer; leading?: ReactNode }) {
  const { t } = useTexts();
  const { target, officialUrl } = offer;
  const { kind } = offer.listing;
  const barrier = useEntryBarrier(offer);
  const entry = useStandingEntry(target);
  const draft = useEntryDraft(target);
  const openForm = () => asMember(() => openScreen(...formOf(target)));

  const isEntered = entry && holdsPlace(entry.status);
  const main = isEntered
    ? { label: t(`entry.${kind}.view`), onPress: () => openScreen('Entry', { id: entry.id }) }
    : {
        label: t(`entry.${kind}.${entry ? 'again' : 'enter'}`),
        onPress: openForm,
        disabled: barrier !== null,
      };
  const aside =
    barrier === 'opening_soon'
      ? { label: t(draft?.isPrepared ? 'entry.draft.resume' : 'entry.draft.prepare'), onPress: openForm }
      : barrier &&
        barrier !== 'closed' &&
        officialUrl && {
          label: t('entry.organiserSite'),
          onPress: () => openInBrowser(officialUrl),
        };

  return (
    <>
      {isEntered ? (
        <Inline wrap>
          <AppText variant="smallBold">{t(`entry.${kind}.entered`)}</AppText>
          <EntryStatusTag entry={entry} />
        </Inline>
      ) : (
        <Inline>
          <WindowLine offer={offer} barrier={barrier} />
          {!!aside && <PillButton size="small" {...aside} style={{ maxWidth: '50%' }} />}
        </Inline>
      )}
      <Inline gap="md">
        {leading}
        <Grow>
          <PillButton size="large" {...main} />
        </Grow>
      </Inline>
    </>
  );
}
