import type { EditorsPick } from '@domain/schemas/feed';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { ArticleCover, ArticleMarks, Excerpt } from '../article/ArticleParts';
import { AppText, ListingRow, RailCard, SampleTag, StatusTag, type CoverShape } from '../common';
import { CourseCover } from '../course/CourseCover';
import { EventCover } from '../event/EventCover';
import { ClipButton } from '../my/ClipButton';
import { RaceCover } from '../race/RaceCover';
import { HeroCard } from './HeroCard';
import { usePickSubject } from './usePickSubject';

interface PickProps {
  pick: EditorsPick;
}

/** The pick's own picture takes the place of its subject's. */
function PickCover({ pick, shape, figure }: PickProps & { shape: CoverShape; figure?: string }) {
  const pictured = <Subject extends { imageUrl: string | null }>(subject: Subject) => ({
    ...subject,
    imageUrl: pick.imageUrl ?? subject.imageUrl,
  });
  const children = !!figure && (
    <AppText variant="figure" color="onInk">
      {figure}
    </AppText>
  );
  if (pick.race) return <RaceCover race={pictured(pick.race)} {...{ shape, children }} />;
  if (pick.event) return <EventCover event={pictured(pick.event)} {...{ shape, children }} />;
  if (pick.course) return <CourseCover course={pictured(pick.course)} {...{ shape, children }} />;
  return <ArticleCover article={pictured(pick.article ?? pick)} shape={shape} />;
}

function usePickCard(pick: EditorsPick) {
  const { t } = useTexts();
  const { kind, name, figure, destination } = usePickSubject(pick);
  const card = {
    title: pick.title,
    onPress: () => openScreen(...destination),
    trailing: pick.race && <ClipButton race={pick.race} size="small" />,
    tags: (
      <>
        <StatusTag label={t(`common.pickTarget.${kind}`)} />
        {kind === 'article' ? (
          <ArticleMarks article={pick.article ?? pick} />
        ) : (
          pick.isSample && <SampleTag />
        )}
      </>
    ),
    children: (
      <>
        {!!name && name !== pick.title && (
          <AppText variant="small" numberOfLines={2}>
            {name}
          </AppText>
        )}
        <Excerpt text={pick.comment ?? pick.summary} lines={3} />
      </>
    ),
  };
  return { card, figure };
}

export function PickRailCard({ pick }: PickProps) {
  const { card, figure } = usePickCard(pick);
  return <RailCard {...card} cover={<PickCover pick={pick} shape="card" figure={figure} />} />;
}

export function PickRow({ pick }: PickProps) {
  return <ListingRow {...usePickCard(pick).card} leading={<PickCover pick={pick} shape="thumb" />} />;
}

export function PickHero({ pick }: PickProps) {
  const { t } = useTexts();
  const format = useFormats();
  const { kind, name, place, figure, destination } = usePickSubject(pick);
  return (
    <HeroCard
      icon="star"
      label={t('home.hero.pick')}
      figure={figure}
      title={figure ? (name ?? pick.title) : pick.title}
      lines={[pick.comment ?? pick.summary]}
      note={format.joined(place, pick.isSample && t('common.sample'))}
      action={t(`home.hero.action.${kind}`)}
      destination={destination}
    />
  );
}
