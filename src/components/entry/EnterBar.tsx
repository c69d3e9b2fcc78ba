import type { ReactNode } from 'react';
import { isLive } from '@domain/entryRules';
import { useClock } from '@/hooks/useClock';
import { useCurrentEntry } from '@/hooks/useEntries';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import { openInBrowser } from '@/services/webPages';
import { useEntryDraft } from '@/stores/entryDrafts';
import { asMember } from '@/stores/signIn';
import type { EntryOffer } from '@/utils/entryOffer';
import { isHopeful } from '@/utils/entryStage';
import { formOf } from '@/utils/entryTarget';
import { AppText, Grow, Inline, PillButton, type LabelledAction } from '../common';
import { EntryStatusTag } from './EntryTags';
import { WindowLine } from './WindowLine';

/** The action bar of a race's or an event's detail. `leading` stands beside its main button. */
export function EnterBar({ offer, leading }: { offer: EntryOffer; leading?: ReactNode }) {
  const { t } = useTexts();
  const { target, officialUrl } = offer;
  const { kind } = offer.listing;
  const barrier = useClock(offer.barrierAt, [offer.opensAt, offer.closesAt]);
  const entry = useCurrentEntry(target);
  const draft = useEntryDraft(target);
  const openForm = () => asMember(() => openScreen(...formOf(target)));
  const isEntered = entry && isLive(entry.status);

  function mainAction() {
    if (isEntered)
      return { label: t(`entry.${kind}.view`), onPress: () => openScreen('Entry', { id: entry.id }) };
    const first = t(offer.round?.method === 'lottery' ? 'entry.lottery.apply' : `entry.${kind}.enter`);
    const label = entry?.status === 'expired' && barrier === null ? t(`entry.${kind}.again`) : first;
    return { label, onPress: openForm, disabled: barrier !== null };
  }

  function sideAction(): LabelledAction | null {
    if (isEntered)
      return kind === 'race' && !barrier ? { label: t('entry.enterAnother'), onPress: openForm } : null;
    if (barrier === 'opening_soon')
      return {
        label: t(draft?.isPrepared ? 'entry.draft.resume' : 'entry.draft.prepare'),
        onPress: openForm,
      };
    if (!barrier || barrier === 'closed' || !officialUrl) return null;
    return { label: t('entry.organiserSite'), onPress: () => openInBrowser(officialUrl) };
  }

  const aside = sideAction();
  return (
    <>
      <Inline>
        {isEntered ? (
          <Grow>
            <Inline wrap>
              {!isHopeful(entry) && entry.status !== 'offered' && (
                <AppText variant="smallBold">{t(`entry.${kind}.entered`)}</AppText>
              )}
              <EntryStatusTag entry={entry} />
            </Inline>
          </Grow>
        ) : (
          <WindowLine offer={offer} barrier={barrier} />
        )}
        {aside && (
          <PillButton
            size="small"
            kind={isEntered ? 'secondary' : 'primary'}
            {...aside}
            style={{ maxWidth: '50%' }}
          />
        )}
      </Inline>
      <Inline gap="md">
        {leading}
        <Grow>
          <PillButton size="large" {...mainAction()} />
        </Grow>
      </Inline>
    </>
  );
}
