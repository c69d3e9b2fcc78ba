/** expo-localization would also work out number formats and calendars, before Home could be drawn. */
export const deviceLanguageCode = () => navigator.language.split('-')[0];
