import { act, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { leaveDevice } from '@/stores/account';
import { clipRace, unclipRace, useClipSending, usePendingClips } from '@/stores/clips';
import { goOffline, goOnline, launchApp, press, returnToForeground, signIn, standin } from './support/app';
import { clipBehindTheApp, plansOf } from './support/memberData';
import { synced } from './support/myPages';

const RACE_IDS = ['race-open', 'race-cheap', 'race-osaka'];
const STEPS = 30;

const aChange = { raceId: fc.constantFrom(...RACE_IDS), isClipped: fc.boolean() };
const kind = <Name extends string>(name: Name) => ({ kind: fc.constant(name) });
const aStep = fc.oneof(
  {
    weight: 7,
    arbitrary: fc.record({ ...kind('tap'), ...aChange, losesReply: fc.constantFrom(false, false, true) }),
  },
  { weight: 2, arbitrary: fc.record({ ...kind('portal'), ...aChange }) },
  { weight: 3, arbitrary: fc.record(kind('connection')) },
  { weight: 1, arbitrary: fc.record(kind('restart')) },
  { weight: 1, arbitrary: fc.record({ ...kind('account'), who: fc.constantFrom(0, 1) }) },
);

const withChanges = (raceIds: string[], changes: Record<string, boolean>) =>
  RACE_IDS.filter((id) => changes[id] ?? raceIds.includes(id)).sort();

/** The rules, without a network, a cache or a queue. */
class Reference {
  plans: string[][] = [[], []];
  who = 0;
  isOnline = true;
  heard: string[] = [];
  unsent: Record<string, boolean> = {};

  store(changes: Record<string, boolean>) {
    this.plans[this.who] = withChanges(this.plans[this.who]!, changes);
  }

  sync() {
    if (!this.isOnline) return;
    this.store(this.unsent);
    this.unsent = {};
    this.heard = this.plans[this.who]!;
  }
}

test.each(Platform.OS === 'ios' ? [1] : [2, 3])(
  'clips follow the reference through taps, the portal, outages and accounts, on both platforms (seed %i)',
  async (seed) => {
    const members = [await standin.newMember(), await standin.newMember()];
    const races = await Promise.all(RACE_IDS.map((id) => standin.api('GET', `/races/${id}`)));
    const model = new Reference();

    async function signInAs(who: number) {
      await press('Sign in or create an account');
      await signIn(members[who]!);
      Object.assign(model, { who, unsent: {} });
    }

    async function tap({ raceId, isClipped, losesReply }) {
      const isLost = losesReply && model.isOnline && Object.keys(model.unsent).length === 0;
      const route = `${isClipped ? 'PUT' : 'DELETE'} /me/clips`;
      if (isLost) await standin.fault({ route, drop: 'reply' });
      await act(async () => (isClipped ? clipRace : unclipRace)(races.find(({ id }) => id === raceId)));
      model.unsent[raceId] = isClipped;
      if (isLost) await waitFor(() => expect(useClipSending.getState().isHeldUp).toBe(true));
      model.sync();
    }

    async function take(step) {
      const member = members[model.who]!;
      if (step.kind === 'tap') return tap(step);
      if (step.kind === 'portal') {
        if (step.isClipped) await clipBehindTheApp(standin, member, step.raceId);
        else await standin.api('DELETE', `/me/clips?raceId=${step.raceId}`, { as: member });
        model.store({ [step.raceId]: step.isClipped });
        await returnToForeground();
      } else if (step.kind === 'connection') {
        model.isOnline = !model.isOnline;
        await (model.isOnline ? goOnline() : goOffline());
      } else if (step.kind === 'restart') {
        await launchApp({ link: '/my/clips' });
      } else {
        await act(() => leaveDevice());
        model.isOnline = true;
        await goOnline();
        await signInAs(step.who);
      }
      model.sync();
    }

    const observe = async () => ({
      shown: races
        .filter(({ nameEn }) => screen.queryByLabelText(`Remove ${nameEn}`))
        .map(({ id }) => id)
        .sort(),
      pending: Object.keys(usePendingClips.getState().changes).sort(),
      plans: await Promise.all(members.map((member) => plansOf(standin, member))),
    });

    await launchApp({ link: '/my/clips' });
    await signInAs(0);
    await synced();
    const taken: object[] = [];
    for (const step of fc.sample(aStep, { seed, numRuns: STEPS })) {
      taken.push(step);
      await take(step);
      const pending = Object.keys(model.unsent).sort();
      const expected = { shown: withChanges(model.heard, model.unsent), pending, plans: model.plans };
      await waitFor(async () => expect({ taken, ...(await observe()) }).toEqual({ taken, ...expected }));
      // Only after the comparison, so that a retry that the app missed is not made up for.
      if (pending.length === 0) await synced();
    }
  },
  180_000,
);
