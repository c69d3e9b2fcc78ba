import { nextDeadline, type MemberDeadline } from '@/utils/nextDeadline';
import { useClips } from './useClips';
import { useClock } from './useClock';
import { useKnownEntries } from './useEntries';

/** Undefined for a guest, and for a member with nothing ahead. */
export function useNextDeadline(): MemberDeadline | undefined {
  const entries = useKnownEntries();
  const { clips } = useClips({ quiet: true });
  return useClock((now) => nextDeadline(entries, clips, now));
}
