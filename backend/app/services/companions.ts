import { and, eq } from 'drizzle-orm';
import { companionFields, companionProblems } from '@domain/form/companions';
import { isSamePerson } from '@domain/form/participants';
import { cleanRunnerFields } from '@domain/runnerDetails';
import type { Companion } from '@domain/schemas/companion';
import { isoInstant } from '@domain/time';
import { invalidInput, Refusal, signInNeeded } from '../core/refusal';
import type { Database } from '../db/database';
import type { Runtime } from '../db/runtime';
import { users } from '../db/tables/accounts';
import { companions } from '../db/tables/companions';

const MAX_COMPANIONS = 50;

const alreadySaved = () =>
  invalidInput('runner.name', {
    ja: '同じ氏名と生年月日の方がすでに登録されています',
    en: 'Somebody with this name and birth date is already saved',
  });

const tooMany = () =>
  new Refusal(409, 'too_many', {
    ja: `登録できるのは${MAX_COMPANIONS}人までです`,
    en: `You can save up to ${MAX_COMPANIONS} companions`,
  });

export const companionsOf = (db: Database, userId: string): Promise<Companion[]> =>
  db
    .select({ id: companions.id, runner: companions.runner, tshirtSize: companions.tshirtSize })
    .from(companions)
    .where(eq(companions.userId, userId))
    .orderBy(companions.createdAt, companions.id);

/** Adds the companion with this id, or replaces them. */
export async function saveCompanion(
  { db, clock }: Runtime,
  userId: string,
  typed: Companion,
): Promise<Companion> {
  const [problem] = companionProblems(typed.runner, clock.now());
  if (problem) throw invalidInput(problem.field, problem.message);
  const { id, tshirtSize } = typed;
  const runner = cleanRunnerFields(typed.runner, companionFields(typed.runner));

  await db.transaction(async (tx) => {
    // Two saves at once must each see the other.
    const [member] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!member) throw signInNeeded();
    const others = (await companionsOf(tx, userId)).filter((other) => other.id !== id);
    if (others.some((other) => isSamePerson(other, { runner }))) throw alreadySaved();
    if (others.length >= MAX_COMPANIONS) throw tooMany();
    await tx
      .insert(companions)
      .values({ userId, id, runner, tshirtSize, createdAt: isoInstant(clock.now()) })
      .onConflictDoUpdate({ target: [companions.userId, companions.id], set: { runner, tshirtSize } });
  });
  return { id, runner, tshirtSize };
}

export async function removeCompanion(db: Database, userId: string, id: string): Promise<void> {
  await db.delete(companions).where(and(eq(companions.userId, userId), eq(companions.id, id)));
}
