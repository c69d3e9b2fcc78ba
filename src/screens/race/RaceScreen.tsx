import { useDeferredValue } from 'react';
import { Platform } from 'react-native';
import type { RaceInDetail } from '@domain/schemas/details';
import { ArticleRow } from '@/components/article/ArticleRow';
import { AppText, QueryView, CardRail, SampleNotice, ScreenFrame, TitledSection } from '@/components/common';
import { CalendarAndShare } from '@/components/detail/ListingActions';
import { RelatedEvents } from '@/components/detail/RelatedEvents';
import { DisruptionNotice } from '@/components/entry/DisruptionNotice';
import { EnterBar } from '@/components/entry/EnterBar';
import { ClipButton } from '@/components/my/ClipButton';
import { ClippableRaceCard } from '@/components/race/ClippableRaces';
import { DistanceCard } from '@/components/race/DistanceCard';
import { FinishCheck } from '@/components/race/FinishCheck';
import { LastOpeningNote, RaceEditions } from '@/components/race/RaceEditions';
import { RaceFacts } from '@/components/race/RaceFacts';
import { RaceGuidelines } from '@/components/race/RaceGuidelines';
import { RaceFigures, RaceHero } from '@/components/race/RaceHero';
import { RaceHighlights } from '@/components/race/RaceHighlights';
import { RaceProfiles } from '@/components/race/RaceProfiles';
import { RoundTimeline } from '@/components/race/RoundTimeline';
import { useShownRound } from '@/components/race/useRaceStatus';
import { MarkRow } from '@/components/season/MarkControls';
import { RaceReviews } from '@/components/review/RaceReviews';
import { DetailSkeleton } from '@/components/skeleton/Skeletons';
import { useSavedRunners } from '@/hooks/useEntryForm';
import { useListingDetail } from '@/hooks/useListingDetail';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import type { ScreenProps } from '@/types/navigation';
import { raceOffer } from '@/utils/entryOffer';
import { hasPlainEntry } from '@/utils/raceRounds';

const NOT_IN_A_ROW = {
  terms: '',
  guidelines: [],
  profiles: [],
  editions: [],
  alternatives: [],
  events: [],
  articles: [],
};

export function RaceScreen({ route }: ScreenProps<'Race'>) {
  const format = useFormats();
  const query = useListingDetail('races', route.params.id, NOT_IN_A_ROW);
  const race = query.data;
  // Fetched here, so that the form opens already filled in.
  useSavedRunners();
  return (
    <ScreenFrame
      scrolledTitle={query.data && format.name(query.data)}
      onRefresh={query.refetch}
      actionBar={race && <RaceBar race={race} />}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(shown) => <RaceSections race={shown} distanceId={route.params.distanceId} />}
      </QueryView>
    </ScreenFrame>
  );
}

function RaceBar({ race }: { race: RaceInDetail }) {
  const offer = raceOffer(race, useShownRound(race));
  return <EnterBar offer={offer} leading={<ClipButton race={race} filled size="large" />} />;
}

interface SectionsProps {
  race: RaceInDetail;
  distanceId?: string;
}

function RaceSections({ race, distanceId }: SectionsProps) {
  const { t } = useTexts();
  // In a browser, what starts below the screen waits until the rest has been painted.
  const isPainted = useDeferredValue(true, Platform.OS !== 'web');
  return (
    <>
      <RaceHero race={race} />
      <DisruptionNotice listing={race} />
      <RaceFigures race={race} />
      <LastOpeningNote race={race} />
      {!!race.description && <AppText selectable>{race.description}</AppText>}
      <RaceHighlights race={race} />
      {race.alternatives.length > 0 && (
        <TitledSection title={t('race.alternatives')} icon="swap-horizontal" tone="success">
          <CardRail>
            {race.alternatives.map((other) => (
              <ClippableRaceCard key={other.id} race={other} />
            ))}
          </CardRail>
        </TitledSection>
      )}
      {!hasPlainEntry(race) && <RoundTimeline race={race} />}
      <MarkRow race={race} />
      <TitledSection title={t('race.distances')} icon="flag">
        {race.distances.map((distance) => (
          <DistanceCard key={distance.id} race={race} distance={distance} />
        ))}
        {race.distances.length === 0 && <AppText color="textSecond">{t('race.noDistances')}</AppText>}
      </TitledSection>
      {isPainted && <LowerSections race={race} distanceId={distanceId} />}
    </>
  );
}

function LowerSections({ race, distanceId }: SectionsProps) {
  const { t } = useTexts();
  const format = useFormats();
  return (
    <>
      <RaceProfiles race={race} distanceId={distanceId} />
      <FinishCheck race={race} distanceId={distanceId} />
      <RaceFacts race={race} />
      <RaceGuidelines race={race} />
      <CalendarAndShare screen="Race" id={race.id} title={format.name(race)} />
      <RaceReviews race={race} />
      <RaceEditions race={race} />
      <RelatedEvents folded title={t('race.events')} events={race.events} />
      {race.articles.length > 0 && (
        <TitledSection title={t('race.articles')} icon="newspaper" tone="neutral">
          {race.articles.map((article) => (
            <ArticleRow key={article.id} article={article} />
          ))}
        </TitledSection>
      )}
      {race.isSample && <SampleNotice />}
    </>
  );
}
