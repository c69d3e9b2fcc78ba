import { eq, sql } from 'drizzle-orm';
import type { EntryRecord } from '@domain/entries/entryRecord';
import { addressProblems, cleanAddress } from '@domain/form/address';
import { cleanRunnerFields, runnerProblems, typedFields } from '@domain/runnerDetails';
import type { RunnerProfile } from '@domain/schemas/entry';
import { invalidInput } from '../../core/refusal';
import { givenRows } from '../../db/jsonRows';
import { prepared, type Write } from '../../db/pipelined';
import { runnerProfiles } from '../../db/tables/entries';
import type { Storage } from './readEntries';

export async function readRunnerProfile({ db }: Storage, userId: string): Promise<RunnerProfile> {
  const [saved] = await db.select().from(runnerProfiles).where(eq(runnerProfiles.userId, userId));
  return {
    tshirtSize: saved?.tshirtSize ?? null,
    runner: saved?.runner ?? null,
    address: saved?.address ?? null,
  };
}

/** Entries that are already made keep the details that they were made with. */
export async function saveRunnerProfile(storage: Storage, userId: string, typed: RunnerProfile) {
  const { tshirtSize, runner, address } = typed;
  const fields = typedFields(runner);
  const [problem] = [
    ...runnerProblems(runner, storage.clock.now(), fields),
    ...(address ? addressProblems(address, []) : []),
  ];
  if (problem) throw invalidInput(problem.field, problem.message);
  const profile = {
    tshirtSize,
    runner: fields.length > 0 ? cleanRunnerFields(runner, fields) : null,
    address: address && cleanAddress(address),
  };
  await storage.db
    .insert(runnerProfiles)
    .values({ userId, ...profile })
    .onConflictDoUpdate({ target: runnerProfiles.userId, set: profile });
  return readRunnerProfile(storage, userId);
}

const PROFILES = givenRows(runnerProfiles, 'profiles');

const MERGE_PROFILES = prepared(
  'merge_profiles',
  sql`
    ${PROFILES.insertion}
    on conflict (user_id) do update set
      tshirt_size = coalesce(excluded.tshirt_size, runner_profiles.tshirt_size),
      runner = coalesce(runner_profiles.runner || excluded.runner, excluded.runner, runner_profiles.runner),
      address = coalesce(excluded.address, runner_profiles.address)`,
);

/** Saves what members told of themselves on entering. Entering somebody else changes nothing of theirs. */
export function profileWrites(entered: readonly EntryRecord[]): Write[] {
  const profiles = new Map<string, Partial<typeof runnerProfiles.$inferSelect>>();
  for (const { userId, participants, address } of entered) {
    const { runner, answers: { tshirtSize } = {} } = participants.find(({ isMember }) => isMember) ?? {};
    if (userId && (runner || tshirtSize)) profiles.set(userId, { userId, tshirtSize, runner, address });
  }
  return profiles.size > 0 ? [[MERGE_PROFILES, PROFILES.values([...profiles.values()])]] : [];
}
