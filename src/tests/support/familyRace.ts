const division = (id: string, label: string, sex, minAge, maxAge, feeYen = null) => ({
  id,
  label,
  sex,
  minAge,
  maxAge,
  feeYen,
});

/** A race that uses all of who runs: divisions, a children's distance, a relay, an address, parking and a question. */
export const familyRace = (overrides = {}) => ({
  id: 'family',
  name: '湖畔ファミリーマラソン',
  nameEn: 'Lakeside Family Marathon',
  prefectureCode: 25,
  raceDate: '2026-07-12',
  entryOpensAt: '2026-04-01T01:00:00.000Z',
  entryClosesAt: '2026-06-15T14:59:59.999Z',
  asksAddress: true,
  distances: [
    {
      id: 'family-half',
      label: 'Half',
      distanceKm: 21.0975,
      feeYen: 6000,
      timeLimitMin: 180,
      capacity: 800,
      divisions: [
        division('school', 'High school', null, 15, 18, 2000),
        division('w39', 'Women to 39', 'female', 18, 39),
        division('w40', 'Women 40 and over', 'female', 40, null),
        division('men', 'Men', 'male', 18, null),
      ],
    },
    { id: 'family-2k', label: 'Fun run', distanceKm: 2, feeYen: 1500, timeLimitMin: 40, capacity: 2 },
    {
      id: 'family-relay',
      label: 'Relay',
      distanceKm: null,
      timeLimitMin: 180,
      feeYen: 12_000,
      feeUnit: 'party',
      partyMin: 3,
      partyMax: 6,
    },
  ],
  questions: [
    { id: 'parking', label: 'Parking', options: [{ label: 'Lakeside lot', feeYen: 1000, stock: 1 }] },
    { id: 'club', label: 'Club', distanceIds: ['family-half'], options: [] },
  ],
  ...overrides,
});

export const PARENT = { name: '山田 花子', birthDate: '1985-04-01', sex: 'female' };
export const CHILD = {
  id: 'riku',
  runner: { name: '山田 陸', birthDate: '2018-06-01', sex: 'male' },
  tshirtSize: 'XS',
};
export const HOME = {
  country: null,
  postalCode: '100-0001',
  prefectureCode: 13,
  city: '千代田区千代田',
  street: '1-1',
};

/** A member with their own details, an address and a child saved. */
export async function newParent(standin) {
  const as = await standin.newMember();
  await standin.api('PUT', '/me/runner', { as, body: { tshirtSize: 'M', runner: PARENT, address: HOME } });
  await standin.api('PUT', '/me/companions', { as, body: CHILD });
  return as;
}

/** The parent and the child in the fun run, on one entry. */
export const enterBoth = (standin, as) =>
  standin.api('POST', '/entries', {
    as,
    body: {
      raceId: 'family',
      distanceId: 'family-2k',
      participants: [
        {
          isMember: true,
          runner: PARENT,
          answers: { tshirtSize: 'M', estimatedFinishMin: 15, questions: { parking: 'Lakeside lot' } },
        },
        { runner: CHILD.runner, answers: { tshirtSize: 'XS', estimatedFinishMin: 15 } },
      ],
      address: HOME,
      guardianConsent: true,
      agreedToTerms: true,
    },
  });
