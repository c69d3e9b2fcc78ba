import type { PropsWithChildren, ReactNode } from 'react';
import { AppText, Column, IconLine, Inline } from '../common';
import { ListingTitle } from '../common/ListingTitle';

interface DetailHeadProps {
  /** A `Cover` of the shape `hero`. */
  cover: ReactNode;
  tags: ReactNode;
  name: string;
  /** Shown beneath a translated name, since it is the one on the signs. */
  japaneseName: string;
  place: string;
}

const EMS_IN_A_TITLE_LINE = 12;

/** A Latin letter is about half as wide as a Japanese one. */
const widthInEms = (text: string) => text.length - (text.match(/[ -~]/g)?.length ?? 0) / 2;

/** The top of a race's, an event's or a course's detail. */
export function DetailHead(props: PropsWithChildren<DetailHeadProps>) {
  const { cover, tags, name, japaneseName, place, children } = props;
  return (
    <Column gap="lg">
      {cover}
      <Column gap="sm">
        <Inline gap="xs" wrap>
          {tags}
        </Inline>
        <ListingTitle
          role="heading"
          variant={widthInEms(name) > EMS_IN_A_TITLE_LINE ? 'subtitle' : 'title'}
          selectable
        >
          {name}
        </ListingTitle>
        {name !== japaneseName && <AppText color="textSecond">{japaneseName}</AppText>}
        <IconLine icon="location-outline">{place}</IconLine>
        {children}
      </Column>
    </Column>
  );
}
