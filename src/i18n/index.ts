import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@domain/vocabulary';
import { createInstance, type TFunction } from 'i18next';
import { use } from 'react';
import { initReactI18next } from 'react-i18next';
import { remembered } from '@domain/remembered';
import { deviceLanguageCode } from './deviceLocale';
import { LanguageContext } from './languageContext';
import { authTexts } from './texts/auth';
import { commonTexts } from './texts/common';
import { courseTexts } from './texts/course';
import { entryTexts } from './texts/entry';
import { eventTexts } from './texts/event';
import { formTexts } from './texts/form';
import { homeTexts } from './texts/home';
import { myTexts } from './texts/my';
import { moneyTexts } from './texts/money';
import { noticeTexts } from './texts/notices';
import { raceTexts } from './texts/race';
import { raceGuideTexts } from './texts/raceGuide';
import { screenTexts } from './texts/screens';
import { searchTexts } from './texts/search';
import { seasonTexts } from './texts/season';
import { teamTexts } from './texts/team';
import { textsIn, type TextResource } from './textTree';

const TEXTS = {
  common: commonTexts,
  screens: screenTexts,
  auth: authTexts,
  home: homeTexts,
  search: searchTexts,
  race: raceTexts,
  raceGuide: raceGuideTexts,
  entry: entryTexts,
  form: formTexts,
  event: eventTexts,
  course: courseTexts,
  team: teamTexts,
  my: myTexts,
  season: seasonTexts,
  money: moneyTexts,
  notices: noticeTexts,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: TextResource<typeof TEXTS> };
  }
}

const asLanguage = (code: string | null | undefined): Language => (code === 'ja' ? 'ja' : 'en');

export const deviceLanguage = (): Language => asLanguage(deviceLanguageCode());

export const translator = createInstance();

void translator.use(initReactI18next).init({
  lng: deviceLanguage(),
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: textsIn(language, TEXTS) }]),
  ),
  initAsync: false,
  // React escapes what it draws, and a name that holds "$t(...)" must stay as it is.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export const currentLanguage = (): Language => asLanguage(translator.language);

/** i18next's `t`, which here looks each text up only once: a row has ten, and the looking up is the slow part. */
function textsFor(language: Language) {
  const lookUp = translator.getFixedT(language) as (key: string, options: object) => string;
  const phraseFor = (count?: number) =>
    remembered((key: string) => lookUp(key, { count, skipInterpolation: true }));
  const [forOne, forOthers] = [phraseFor(1), phraseFor()];
  function t(key: string, values?: { count?: number }): string {
    const phrase = values?.count === 1 ? forOne(key) : forOthers(key);
    return values ? translator.services.interpolator.interpolate(phrase, values, language, {}) : phrase;
  }
  return { t: t as unknown as TFunction, language };
}

export const TEXTS_IN = { ja: textsFor('ja'), en: textsFor('en') };

/** The texts, and the language that they are in. The caller renders again when it changes. */
export const useTexts = () => TEXTS_IN[use(LanguageContext) ?? currentLanguage()];
