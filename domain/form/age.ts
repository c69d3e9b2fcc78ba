export const ADULT_AGE = 18;

/** In whole years. As in Japanese law, somebody born on 29 February is a year older from 1 March in a common year. */
export const ageOn = (birthDate: string, date: string): number =>
  Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4)) - Number(date.slice(5) < birthDate.slice(5));

export const isMinorOn = (birthDate: string, date: string): boolean => ageOn(birthDate, date) < ADULT_AGE;
