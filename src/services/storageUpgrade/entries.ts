import { changesEndAt } from '@domain/entryRules';
import { ownRoundId } from '@domain/rounds';
import { isoInstant } from '@domain/time';
import { every, replyTo } from './steps';

/** Each entry of format 1 was the member's alone, first come. What only the server knows comes with the next refresh. */
export const ENTRY_STEPS = [
  every('entry', (entry) => ({
    ...entry,
    roundId: entry.raceId && ownRoundId(entry.raceId),
    round: entry.raceId && { label: null, method: 'first_come', resultAt: null },
    endReason: { cancelled: 'cancelled', expired: 'unpaid' }[entry.status as string] ?? null,
    idempotencyKey: null,
    history: [{ at: entry.createdAt, kind: 'entered' }],
    participants: [
      {
        id: entry.id,
        isMember: true,
        runner: null,
        answers: entry.answers,
        divisionId: null,
        divisionLabel: null,
        bibNumber: entry.bibNumber,
        startBlock: null,
        checkedInAt: null,
      },
    ],
    teamName: null,
    address: null,
    guardianConsent: false,
    charges: [{ kind: 'fee', label: null, participant: 0, amountYen: entry.feeYen }],
    paidYen: entry.refundDueYen + (entry.status === 'paid' && !entry.paysAtVenue ? entry.feeYen : 0),
    dueYen: entry.status === 'pending_payment' ? entry.feeYen : 0,
    repaidYen: 0,
    refundDeadline: null,
    hasRefundAccount: false,
    heldUntil: null,
    applicationNumber: null,
    odds: null,
    wantsToWait: false,
    waitingPosition: null,
    offerExpiresAt: null,
    releasedAt: null,
    hasWaitingList: true,
    changeDeadline: isoInstant(changesEndAt(entry.listing)),
  })),
  every('pass', (pass) => {
    const { entryId: participantId, codePayload, bibNumber, initials } = pass;
    const own = { participantId, isMember: true, codePayload, bibNumber, initials, startBlock: null };
    return { ...pass, startBlock: null, passes: [own] };
  }),
  replyTo('/me/runner', (profile) => ({ ...profile, address: null })),
];
