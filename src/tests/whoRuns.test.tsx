import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  device,
  expectPath,
  goOffline,
  launchApp,
  openLink,
  press,
  returnToForeground,
  standin,
} from './support/app';
import { entriesOf, launchAsMember, seeText, submittedKeys, typeInto } from './support/entering';
import { CHILD, enterBoth, familyRace, newParent } from './support/familyRace';

const FORM = '/races/family/enter';
const GUARDIAN = 'A guardian consents for each runner under 18';
const OPENS_AT = '2026-05-04T11:00:00.000Z';

/** Each runner has the same fields, so these go by the runner's place in the form. */
const typeAt = async (index: number, label: string, text: string) =>
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(index)!, text);
const tapAt = async (index: number, text: string | RegExp) =>
  fireEvent.press((await screen.findAllByText(text)).at(index)!);
/** By its text: looking a long form over by role takes seconds. */
const tap = (text: string | RegExp) => tapAt(0, text);

async function launchAsParent(race = familyRace(), link = FORM) {
  await standin.addListings({ races: [race] });
  const member = await newParent(standin);
  await launchApp({ link, signedInAs: member });
  return member;
}

/** The parent in the half and the child in the fun run. */
async function fillForTwoDistances() {
  await tap('Half');
  await typeInto('Estimated finish time (h)', '2');
  await tap('Add another distance');
  await tapAt(1, 'Fun run');
  await tapAt(1, '山田 陸');
  await typeAt(1, 'Estimated finish time (min)', '15');
  await tap(GUARDIAN);
  await tap('I agree to the entry terms');
}

test('a parent enters themselves and a child with parking, pays once, and has both passes offline, on both platforms', async () => {
  await standin.addListings({ races: [familyRace()] });
  const member = await launchAsMember(FORM);
  await tap('Fun run');
  await tap('Enter family or friends too');
  await typeAt(0, 'Full name', '山田 花子');
  await typeAt(1, 'Full name', '山田 陸');
  await typeInto('Birth date', '2026/4/24');
  for (const [index, size] of ['M', 'XS'].entries()) {
    await tapAt(index, size);
    await typeAt(index, 'Estimated finish time (min)', '15');
    await tapAt(index, 'Lakeside lot');
  }
  await typeInto('Postal code', '１００−０００１');
  await screen.findByDisplayValue('千代田区千代田');
  await typeInto('Number and building', '1-1');
  await tap('I agree to the entry terms');
  await press('Submit entry');
  for (const text of [
    /^That makes the runner under 2/,
    '"Lakeside lot" has sold out',
    /needs a guardian's consent/,
  ])
    await seeText(text);
  expect(submittedKeys()).toEqual([]);

  await typeInto('Birth date', '2018年6月1日');
  await tapAt(1, 'None');
  await tap(GUARDIAN);
  await seeText('Parking: Lakeside lot');
  await seeText('¥4,000');
  await press('Submit entry');
  await seeText('Entry received');
  for (const text of ['2018/06/01', 'Lakeside lot', '〒100-0001 Tokyo 千代田区千代田 1-1'])
    await seeText(text);
  const [entry] = await entriesOf(member);
  expect(entry).toMatchObject({ dueYen: 4000, participants: [{ isMember: true }, { isMember: false }] });
  await waitFor(async () =>
    expect((await standin.api('GET', '/me/companions', { as: member })).items).toMatchObject([
      { runner: { name: '山田 陸' }, tshirtSize: 'XS' },
    ]),
  );

  await standin.pay(entry.id);
  await returnToForeground();
  await waitFor(() => expect([...device.storage.keys()].join()).toContain(`pass/${entry.id}`));
  const { passes } = await standin.api('GET', `/entries/${entry.id}/pass`, { as: member });
  await goOffline();
  await launchApp({ link: `/my/entries/${entry.id}/pass` });
  expect(await screen.findByRole('radio', { name: 'Me' })).toBeChecked();
  await seeText(passes[0].bibNumber);
  fireEvent.scroll(screen.getByTestId('passPages'), { nativeEvent: { contentOffset: { x: 480 } } });
  expect(screen.getByRole('radio', { name: '山田 陸' })).toBeChecked();
  await seeText(passes[1].bibNumber);
  expect(screen.UNSAFE_getAllByType(QRCode).map(({ props }) => props.value)).toEqual(
    passes.map(({ codePayload }) => codePayload),
  );
});

test('entries prepared for a parent and a child go with one tap, each once though a reply is lost', async () => {
  const member = await launchAsParent(familyRace({ entryOpensAt: OPENS_AT }));
  await fillForTwoDistances();
  expect(screen.getByRole('radio', { name: /^Women 40 and over/ })).toBeChecked();
  await seeText('¥7,500');
  await tap('Check and save');
  await seeText('Draft saved. You have not entered yet');
  await standin.api('PUT', '/me/companions', { as: member, body: { ...CHILD, tshirtSize: 'L' } });

  await standin.setClock(OPENS_AT);
  await launchApp({ link: FORM });
  await standin.fault({ route: 'POST /entries', drop: 'reply' });
  await press('Submit entry');
  await seeText('Entry received');
  await seeText('Also entered: Fun run');
  const entries = (await entriesOf(member)).sort((a, b) => b.feeYen - a.feeYen);
  expect(entries.map(({ participants }) => participants)).toMatchObject([
    [{ isMember: true, divisionLabel: 'Women 40 and over' }],
    [{ isMember: false, answers: { tshirtSize: 'XS' } }],
  ]);
});

test("where the child's distance is full, the parent's entry stands and the child can wait", async () => {
  const member = await launchAsParent();
  await enterBoth(standin, await standin.newMember());
  await fillForTwoDistances();
  await press('Submit entry');
  await seeText('Full');
  await seeText('Entry 1 has gone through');
  await tap('Join the waiting list');
  await seeText('Also entered: Fun run');
  expect((await entriesOf(member)).map(({ status }) => status).sort()).toEqual([
    'pending_payment',
    'waitlisted',
  ]);
});

test('a relay needs its number and a team name, keeps its order, and is charged once; no division takes a child', async () => {
  const member = await launchAsParent(familyRace({ givesShirt: false }));
  await tap('Half');
  await tap('山田 陸');
  await seeText('This distance is for ages 15 and over. The runner is 8 on race day');

  await tap('Relay');
  expect(screen.queryByText(/T-shirt size|Estimated finish time/)).not.toBeOnTheScreen();
  await press('Submit entry');
  await seeText('This distance takes 3 to 6 runners on an entry');
  await tap('Add somebody');
  await typeAt(-1, 'Full name', 'Ana Silva');
  await typeAt(-1, 'Birth date', '19900401');
  await press('Move Ana Silva earlier');
  await typeInto('Team name', '山田家');
  await tap('Abroad');
  await typeInto('Country', 'Portugal');
  await tap(GUARDIAN);
  await tap('I agree to the entry terms');
  await press('Submit entry');
  await seeText('2. Ana Silva');
  expect(await entriesOf(member)).toMatchObject([
    { feeYen: 12_000, teamName: '山田家', address: { country: 'Portugal', prefectureCode: null } },
  ]);
});

test('a misspelt name is mended from Entry detail with its bib kept, and a refused change changes nothing', async () => {
  await standin.addListings({ races: [familyRace()] });
  const member = await newParent(standin);
  const { id } = await enterBoth(standin, member);
  await standin.pay(id);
  const [before] = await entriesOf(member);
  await standin.api('PUT', '/me/companions', { as: member, body: { ...CHILD, tshirtSize: 'S' } });
  await launchApp({ link: `/my/entries/${id}`, signedInAs: member });
  await tap(/Change this entry/);
  await tap(/^Edit the details of 山田 陸/);
  await typeAt(1, 'Full name', '山田 陸人');
  await tapAt(0, 'None');
  await seeText('¥1,000 less than before (¥4,000)');
  await standin.fault({ route: 'PATCH /entries/{id}', status: 409, code: 'full', message: 'Full' });
  await press('Save changes');
  await seeText('Your entry is as it was.');
  expect(await entriesOf(member)).toEqual([before]);

  await standin.fault({ route: 'PATCH /entries/{id}', drop: 'reply' });
  await press('Save changes');
  await expectPath(`/my/entries/${id}`);
  await seeText('2. 山田 陸人');
  await waitFor(async () =>
    expect((await standin.api('GET', '/me/companions', { as: member })).items).toEqual([
      { ...CHILD, runner: { ...CHILD.runner, name: '山田 陸人' }, tshirtSize: 'S' },
    ]),
  );
  const [after] = await entriesOf(member);
  expect(after.refundDueYen).toBe(1000);
  expect(after.participants.map(({ bibNumber }) => bibNumber)).toEqual(
    before.participants.map(({ bibNumber }) => bibNumber),
  );
});

test('companions are added, kept while half typed, changed and removed under My', async () => {
  const member = await launchAsMember('/my');
  const saved = async () => (await standin.api('GET', '/me/companions', { as: member })).items;
  await press('Companions');
  await seeText('No companions yet');
  await press('Add a companion');
  await typeInto('Full name', '山田 陸');
  await press('Save');
  await seeText(/^Enter the birth date/);

  await launchApp({ link: '/my/companions' });
  await press('Add a companion');
  await screen.findByDisplayValue('山田 陸');
  await typeInto('Birth date', '20180601');
  await press('Save');
  await expectPath('/my/companions');
  await tap('Age 7');
  await press('S', 'radio');
  await press('Save');
  await expectPath('/my/companions');
  expect(await saved()).toMatchObject([{ runner: { birthDate: '2018-06-01' }, tshirtSize: 'S' }]);

  await openLink(`/my/companions/${(await saved())[0].id}`);
  await press('Remove this companion');
  await press('Remove');
  await seeText('No companions yet');
  expect(await saved()).toEqual([]);
});
