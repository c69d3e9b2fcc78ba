import { ENROLLED_PASSWORD } from '@backend/portal/accounts/accounts';

const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };
const unescaped = (markup: string) => markup.replace(/&[#\w]+;/g, (entity) => ENTITIES[entity]);

const visibleText = (markup: string) =>
  unescaped(markup.replace(/<head>.*<\/head>/s, '').replace(/<[^>]*>/g, ' ')).replace(/\s+/g, ' ');

/** As much of a browser as the pages need: cookies, form posts that name their origin, and no script. */
export function newBrowser(context, { remoteAddress = '127.0.0.1' } = {}) {
  const cookies: Record<string, string> = {};

  async function send(method: string, url: string, payload?: string | FormData, headers = {}) {
    const reply = await context.server.inject({ method, url, payload, cookies, headers, remoteAddress });
    for (const { name, value } of reply.cookies) cookies[name] = value;
    return {
      status: reply.statusCode as number,
      headers: reply.headers,
      location: reply.headers.location as string,
      bytes: reply.rawPayload as Buffer,
      html: reply.body as string,
      text: visibleText(reply.body),
    };
  }

  return {
    cookies,
    get: (url: string, headers = {}) => send('GET', url, undefined, headers),
    post(url: string, fields: Record<string, string> | FormData = {}, headers = {}) {
      const origin = context.site.settings.publicUrl;
      if (fields instanceof FormData) return send('POST', url, fields, { origin, ...headers });
      const formHeaders = { origin, 'content-type': 'application/x-www-form-urlencoded', ...headers };
      return send('POST', url, String(new URLSearchParams(fields)), formHeaders);
    },
  };
}

export async function signedInBrowser(context, { email, password = ENROLLED_PASSWORD }) {
  const browser = newBrowser(context);
  const { status, text } = await browser.post('/portal/sign-in', { email, password });
  if (status !== 303) throw new Error(`Could not sign in: ${text}`);
  return browser;
}
