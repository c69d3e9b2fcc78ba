import { rowAt } from './steps';

/** Format 1 kept these for the device. They become the guest's, and so pass to the member who is signed in. */
export const PERSONAL_ROW_STEPS = [
  rowAt('device/preferences', ({ language, ...preferences }) => ({
    'device/language': { language },
    'personal/guest/preferences': preferences,
  })),
  ...['searches', 'savedCourses', 'homeNarrowing', 'readArticles'].map((name) =>
    rowAt(`device/${name}`, (value) => ({ [`personal/guest/${name}`]: value })),
  ),
];
