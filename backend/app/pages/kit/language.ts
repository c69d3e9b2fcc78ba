import type { FastifyInstance, FastifyRequest } from 'fastify';
import { parse, serialize } from 'hono/utils/cookie';
import { LANGUAGES, type Bilingual, type Language } from '@domain/vocabulary';
import { preferredLanguage } from '../../http/language';
import { sentQuery } from './address';

const COOKIE = 'language';
const A_YEAR_SEC = 365 * 24 * 3600;

const asLanguage = (tag?: string | null) => LANGUAGES.find((language) => tag?.startsWith(language));

/** `lang` comes from the switch and the app's links, `ui_locales` from the app's sign-in request. */
function languageInAddress(request: FastifyRequest): Language | undefined {
  const query = sentQuery(request);
  return asLanguage(query.get('lang')) ?? asLanguage(query.get('ui_locales'));
}

/** Makes `request.language` follow the address, then the last choice, then the browser. */
export function followLanguageChoice(server: FastifyInstance): void {
  server.decorateRequest('language', {
    getter() {
      return (
        languageInAddress(this) ??
        asLanguage(parse(this.headers.cookie ?? '')[COOKIE]) ??
        preferredLanguage(this.headers['accept-language'])
      );
    },
  });
  server.addHook('onSend', async (request, reply) => {
    const chosen = languageInAddress(request);
    if (chosen) reply.header('set-cookie', serialize(COOKIE, chosen, { path: '/', maxAge: A_YEAR_SEC }));
  });
}

/** Picks the reader's language from a text given in both. */
export type Say = (text: Bilingual) => string;

export const sayIn =
  (language: Language): Say =>
  (text) =>
    text[language];
