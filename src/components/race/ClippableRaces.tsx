import type { Race } from '@domain/schemas/race';
import { openScreen } from '@/services/navigation';
import { ClipButton } from '../my/ClipButton';
import { RaceRailCard } from './RaceRailCard';
import { RaceRow } from './RaceRow';

const openingAndClipping = (race: Race) => ({
  race,
  onPress: () => openScreen('Race', { id: race.id }),
  trailing: <ClipButton race={race} size="small" />,
});

export const ClippableRaceRow = ({ race }: { race: Race }) => <RaceRow {...openingAndClipping(race)} />;

export const ClippableRaceCard = ({ race }: { race: Race }) => <RaceRailCard {...openingAndClipping(race)} />;
