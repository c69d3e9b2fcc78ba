import { openScreen } from '@/services/navigation';
import { ClipButton } from '../my/ClipButton';
import { RaceRailCard } from './RaceRailCard';
import { RaceRow } from './RaceRow';
import type { ShownRace } from './useRaceStatus';

const openingAndClipping = (props: ShownRace) => ({
  ...props,
  onPress: () => openScreen('Race', { id: props.race.id }),
  trailing: <ClipButton race={props.race} size="small" />,
});

export const ClippableRaceRow = (props: ShownRace) => <RaceRow {...openingAndClipping(props)} />;

export const ClippableRaceCard = (props: ShownRace) => <RaceRailCard {...openingAndClipping(props)} />;
