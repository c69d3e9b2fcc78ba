import type { IncomingHttpHeaders } from 'node:http';
import { isAPIError } from 'better-auth/api';
import { Refusal } from '../../core/refusal';
import type { Runtime } from '../../db/runtime';
import { countSignIn, forgiveSignIns } from './attempts';
import type { Auth } from './auth';
import { passwordHashOf } from './passwords';

export interface SignInAttempt {
  email: string;
  password: string;
  clientAddress: string;
}

/** Values of Set-Cookie headers. */
export type Cookies = string[];

export interface PortalSessions {
  /** Who is signed in to the portal's own pages, by their cookie. */
  visitorOf(headers: IncomingHttpHeaders): Promise<{ id: string; isEditor: boolean } | null>;
  signIn(attempt: SignInAttempt): Promise<Cookies>;
  signOut(headers: IncomingHttpHeaders): Promise<Cookies>;
}

const wrongPassword = () =>
  new Refusal(400, 'wrong_password', {
    ja: 'メールアドレスまたはパスワードが違います',
    en: 'The address or the password is wrong',
  });

const cookieOf = ({ cookie = '' }: IncomingHttpHeaders) => new Headers({ cookie });

export const createSessions = (runtime: Runtime, auth: Auth): PortalSessions => ({
  async visitorOf(headers) {
    const session = await auth.api.getSession({ headers: cookieOf(headers) });
    if (!session) return null;
    const { id, isEditor, emailVerified } = session.user;
    return { id, isEditor: isEditor && emailVerified };
  },

  async signIn({ email, password, clientAddress }) {
    await countSignIn(runtime, email, clientAddress);
    const checkedHash = await passwordHashOf(runtime.db, email);
    const { headers } = await auth.api
      .signInEmail({ body: { email, password }, returnHeaders: true })
      .catch((error) => {
        throw isAPIError(error) && error.statusCode < 500 ? wrongPassword() : error;
      });
    // A reset that ran during the check has missed this session, so it is not handed out.
    if ((await passwordHashOf(runtime.db, email)) !== checkedHash) throw wrongPassword();
    await forgiveSignIns(runtime.db, email);
    return headers.getSetCookie();
  },

  async signOut(headers) {
    const reply = await auth.api.signOut({ headers: cookieOf(headers), returnHeaders: true });
    return reply.headers.getSetCookie();
  },
});
