import { clash, daysApart } from '@domain/clashes';
import { CLOSING_SOON_DAYS } from '@domain/rounds';
import { DAY_MS } from '@domain/time';
import { useClock } from '@/hooks/useClock';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { detailOf } from '@/utils/entryTarget';
import type { NextDate, SeasonItem } from '@/utils/season';
import {
  AppText,
  DateBlock,
  Grow,
  Icon,
  IconLine,
  Inline,
  ListingRow,
  SampleTag,
  StatusTag,
} from '../common';
import { EntryTags } from '../entry/EntryTags';
import { MarkButton, MarkTag } from './MarkControls';

const CROWDING_SHOWN = 2;

function NextDateLine({ next: { kind, at } }: { next: NextDate }) {
  const { t } = useTexts();
  const format = useFormats();
  const { when, isUrgent } = useClock((now) => ({
    when: format.moment(at, now),
    isUrgent: kind !== 'result' && at - now <= CLOSING_SOON_DAYS * DAY_MS,
  }));
  return (
    <IconLine icon="time-outline" urgent={isUrgent}>
      {t(`season.next.${kind}`, { when })}
    </IconLine>
  );
}

function CrowdingLines({ item, others }: { item: SeasonItem; others: SeasonItem[] }) {
  const { t } = useTexts();
  const format = useFormats();
  const nearest = others
    .map(({ listing }) => ({ name: format.name(listing), count: daysApart(item.listing, listing) }))
    .sort((a, b) => a.count - b.count);
  const lines = nearest
    .slice(0, CROWDING_SHOWN)
    .map((other) => t(other.count === 0 ? 'season.sameDay' : 'season.near', other));
  const hidden = others.length - CROWDING_SHOWN;
  const color = others.some(({ listing }) => clash(item.listing, listing)) ? 'error' : 'warning';
  return [...new Set([...lines, ...(hidden > 0 ? [t('season.moreNear', { count: hidden })] : [])])].map(
    (line) => (
      <Inline key={line} gap="xs">
        <Icon name="warning" size={13} color={color} />
        <Grow>
          <AppText variant="small" color={color}>
            {line}
          </AppText>
        </Grow>
      </Inline>
    ),
  );
}

function ClipTags({ item: { clip, event } }: { item: SeasonItem }) {
  const { t } = useTexts();
  const { mark } = clip ?? {};
  const { disruption, isSample } = clip?.race ?? event ?? {};
  return (
    <>
      {mark ? <MarkTag mark={mark} /> : <StatusTag icon="bookmark" label={t('season.clipped')} />}
      {disruption && <StatusTag tone="error" label={t(`common.disruption.${disruption}`)} />}
      {event && <StatusTag tone="info" label={t('common.pickTarget.event')} />}
      {isSample && <SampleTag />}
    </>
  );
}

export function SeasonRow({ item, crowding }: { item: SeasonItem; crowding: SeasonItem[] }) {
  const format = useFormats();
  const { entry, clip, listing, next, feeYen, certainty } = item;
  const fee = certainty !== 'off' && feeYen !== null && format.yen(feeYen);
  return (
    <ListingRow
      leading={<DateBlock date={listing.date} />}
      tags={entry ? <EntryTags entry={entry} /> : <ClipTags item={item} />}
      title={format.name(listing)}
      trailing={clip && <MarkButton compact race={clip.race} />}
      onPress={() => (entry ? openScreen('Entry', { id: entry.id }) : openScreen(...detailOf(item.target)))}
    >
      <IconLine icon="location-outline">
        {format.joined(
          format.prefecture(listing.prefectureCode),
          listing.distanceKm === null ? listing.distanceLabel : format.distance(listing.distanceKm),
          fee,
        )}
      </IconLine>
      {next && <NextDateLine next={next} />}
      {!!clip?.note && <IconLine icon="document-text-outline">{clip.note}</IconLine>}
      <CrowdingLines item={item} others={crowding} />
    </ListingRow>
  );
}
