import { eq } from 'drizzle-orm';
import { cleanRunnerDetails, runnerProblems } from '@domain/runnerDetails';
import type { RunnerProfile } from '@domain/schemas/entry';
import { runnerProfiles } from '../../db/tables/entries';
import type { Desk } from './readEntries';
import { formRefusal } from './refusals';

export async function readRunnerProfile({ db }: Desk, userId: string): Promise<RunnerProfile> {
  const [saved] = await db.select().from(runnerProfiles).where(eq(runnerProfiles.userId, userId));
  return { tshirtSize: saved?.tshirtSize ?? null, runner: saved?.runner ?? null };
}

/** Entries that are already made keep the details that they were made with. */
export async function saveRunnerProfile({ db, clock }: Desk, userId: string, typed: RunnerProfile) {
  const [problem] = typed.runner ? runnerProblems(typed.runner, clock.now()) : [];
  if (problem) throw formRefusal(problem);
  const profile = { tshirtSize: typed.tshirtSize, runner: typed.runner && cleanRunnerDetails(typed.runner) };
  await db
    .insert(runnerProfiles)
    .values({ userId, ...profile })
    .onConflictDoUpdate({ target: runnerProfiles.userId, set: profile });
  return profile;
}
