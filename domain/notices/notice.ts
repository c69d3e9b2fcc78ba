// What a member is told about an entry. A notice keeps the facts of its moment; its words are made when it is read.

interface ToPay {
  dueYen: number;
  /** Null where there is no deadline. */
  payBy: string | null;
}

interface SoldOut {
  /** The options that had run out by then, and were taken off the entry. */
  soldOut?: string[];
}

interface OwedBack {
  refundDueYen: number;
}

export type Notice =
  /** With nothing due, the place is confirmed. */
  | ({ kind: 'entered' } & ToPay)
  | { kind: 'applied'; resultAt: string | null }
  | ({ kind: 'won' } & ToPay & SoldOut)
  | { kind: 'lost'; next: 'none' | 'waiting' | 'next_round' }
  | { kind: 'waitlisted' }
  | ({ kind: 'offered'; until: string } & SoldOut)
  | { kind: 'offer_lapsed' }
  /** The runner who had released the place kept it after all. */
  | { kind: 'offer_withdrawn' }
  | { kind: 'waiting_ended' }
  | ({ kind: 'paid' } & OwedBack)
  | ({ kind: 'short' } & ToPay)
  | ({ kind: 'payment_corrected' } & ToPay & OwedBack)
  | ({ kind: 'payment_reminder' } & ToPay)
  | { kind: 'expired' }
  | ({ kind: 'cancelled' } & OwedBack)
  | ({ kind: 'changed'; dueYen: number } & OwedBack)
  | { kind: 'released' }
  | { kind: 'release_taken_back' }
  /** Nobody had taken the place by the change deadline. */
  | { kind: 'release_ended' }
  | ({ kind: 'handed_on' } & OwedBack)
  | ({ kind: 'refund_due' } & OwedBack)
  | { kind: 'refund_paid'; yen: number }
  | ({ kind: 'called_off' } & OwedBack)
  | ({ kind: 'reinstated' } & ToPay)
  | { kind: 'moved'; date: string }
  /** An editor's words, which are stored once for all who get them. */
  | { kind: 'message'; messageId: string };

export type NoticeKind = Notice['kind'];
