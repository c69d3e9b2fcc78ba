import type { PropsWithChildren } from 'react';
import { useFormats } from '@/i18n/formats';
import { SPACE, useIsCramped } from '@/theme';
import type { EntryOffer } from '@/utils/entryOffer';
import { AppText, DateBlock, Grow, IconLine, Inline } from '../common';

/** Which race or event a form or an entry is for. Children stand above its name. */
export function ListingHead({ listing, children }: PropsWithChildren<Pick<EntryOffer, 'listing'>>) {
  const format = useFormats();
  const isCramped = useIsCramped();
  const { date, endDate, startTime, venue } = listing;
  const days = format.range(format.date(date), format.date(endDate ?? date));
  return (
    <Inline gap="lg" style={{ alignItems: 'flex-start' }}>
      {!isCramped && <DateBlock date={date} />}
      <Grow style={{ gap: SPACE.xs }}>
        {children}
        <AppText role="heading" variant="figure">
          {format.name(listing)}
        </AppText>
        <IconLine icon="calendar-clear-outline">{startTime ? `${days} ${startTime}` : days}</IconLine>
        <IconLine icon="location-outline">{format.joined(format.place(listing), venue)}</IconLine>
      </Grow>
    </Inline>
  );
}
