// What entering reads of a stored race or event.
import type { EventTiming } from '../entryWindow';
import type { BibRange } from '../raceDay/bibNumbers';
import type { StartBlock } from '../raceDay/startBlocks';
import type { RaceWithRounds } from '../rounds';
import type { EntryListing } from '../schemas/entry';
import type { RaceDistance } from '../schemas/race';
import type { Question } from '../schemas/round';
import type { EVENT_PAYMENTS } from '../vocabulary';

interface Listed extends Pick<
  EntryListing,
  'prefectureCode' | 'town' | 'venue' | 'disruption' | 'notice' | 'isSample'
> {
  id: string;
  withdrawn: boolean;
  terms: string | null;
  hasWaitingList: boolean;
  callOffRefundYen: number | null;
}

export type ListedDistance = Omit<RaceDistance, 'placesLeft'> & BibRange & { startBlocks: StartBlock[] };

export interface ListedRace extends Listed, RaceWithRounds {
  name: string;
  nameEn: string | null;
  distances: ListedDistance[];
  questions: Question[];
  daysToPay: number;
  paymentInstructions: string | null;
  refundDeadline: string | null;
  changeDeadline: string | null;
  allowsSeveralDistances: boolean;
  asksRunnerDetails: boolean;
  asksAddress: boolean;
  givesShirt: boolean;
}

export interface ListedEvent extends Listed, EventTiming {
  title: string;
  titleEn: string | null;
  endDate: string | null;
  applicationDeadline: string | null;
  enteredElsewhere: boolean;
  meetingPoint: string | null;
  distanceKm: number | null;
  feeYen: number | null;
  payment: (typeof EVENT_PAYMENTS)[number] | null;
  capacity: number | null;
}
