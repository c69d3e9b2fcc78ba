import { SIGN_IN } from '@domain/signIn';

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

const attributeOf = (tag: string, name: string) =>
  new RegExp(`\\s${name}="([^"]*)"`)
    .exec(tag)?.[1]
    ?.replace(/&(#?\w+);/g, (_all, entity) => ENTITIES[entity]!);

/** Fills in the portal's real form as a browser would. Resolves to the address that it sends the runner back to. */
export async function submitPortalForm(startUrl: string, typed: Record<string, string>): Promise<string> {
  const { origin } = new URL(startUrl);
  const cookies = new Map<string, string>();

  async function visit(address: string, body?: string): Promise<{ url: string; html?: string }> {
    if (address.startsWith(`${SIGN_IN.appScheme}:`)) return { url: address };
    const url = new URL(address, origin).href;
    const headers = {
      accept: 'text/html',
      cookie: [...cookies.values()].join('; '),
      ...(body && { origin, 'content-type': 'application/x-www-form-urlencoded' }),
    };
    const response = await host.fetch(url, {
      method: body ? 'POST' : 'GET',
      headers,
      body,
      redirect: 'manual',
    });
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.split('=')[0]!, cookie.split(';')[0]!);
    const html = await response.text();
    const next = response.headers.get('location');
    return next ? visit(next) : { url, html };
  }

  const page = await visit(startUrl);
  const form = /<form[^]*?<\/form>/.exec(page.html ?? '')?.[0];
  if (!form) throw new Error(`No form at ${page.url}: ${page.html}`);
  const hidden = (form.match(/<input[^>]*type="hidden"[^>]*>/g) ?? []).map((tag) => [
    attributeOf(tag, 'name'),
    attributeOf(tag, 'value'),
  ]);
  const fields = new URLSearchParams({ ...Object.fromEntries(hidden), ...typed });
  const result = await visit(attributeOf(form, 'action') || page.url, fields.toString());
  if (result.html) throw new Error(`The portal stayed at ${result.url}: ${result.html.split('<body')[1]}`);
  return result.url;
}
