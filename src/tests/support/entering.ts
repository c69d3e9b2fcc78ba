import { fireEvent, screen } from '@testing-library/react-native';
import { device, launchApp, press, standin, type TestMember } from './app';

export const seeText = (text: string | RegExp) => screen.findByText(text);
export const typeInto = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function launchAsMember(link: string): Promise<TestMember> {
  const member = await standin.newMember();
  await launchApp({ link, signedInAs: member });
  return member;
}

export async function typeFinishTime(hours: string, minutes: string): Promise<void> {
  await typeInto('Estimated finish time (h)', hours);
  await typeInto('Estimated finish time (min)', minutes);
}

export const agreeToTerms = () => press('I agree to the entry terms', 'checkbox');

/** Shirt M, 0:45 and the terms, which suits every fixture. */
export async function fillEntryForm(): Promise<void> {
  await press('M', 'radio');
  await typeFinishTime('0', '45');
  await agreeToTerms();
}

export async function expectFormKept(): Promise<void> {
  expect(await screen.findByRole('radio', { name: 'M' })).toBeChecked();
  expect(screen.getByLabelText('Estimated finish time (min)')).toHaveDisplayValue('45');
  expect(screen.getByRole('checkbox', { name: 'I agree to the entry terms' })).toBeChecked();
}

export const entriesOf = async (member: TestMember) =>
  (await standin.api('GET', '/me/entries', { as: member })).items;

export const enterBehindTheApp = (member: TestMember, raceId: string, distance: string) =>
  standin.api('POST', '/entries', {
    as: member,
    body: {
      raceId,
      distanceId: `${raceId}-${distance}`,
      answers: { tshirtSize: 'L', estimatedFinishMin: 45 },
      agreedToTerms: true,
    },
  });

/** The idempotency key of each submission that left the device. */
export const submittedKeys = () =>
  device.requests
    .filter(({ line }) => line === 'POST /api/v1/entries')
    .map(({ headers }) => headers['Idempotency-Key']);
