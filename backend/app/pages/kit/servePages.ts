import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { notFound } from '../../core/refusal';
import { refuse } from '../../http/refusals';
import { forGuests } from '../../http/routes';
import type { Site } from '../../services/site';
import { actOnce } from './actOnce';
import { queryToReturn } from './address';
import { refuseForgedPosts } from './forgery';
import { html } from './html';
import { followLanguageChoice, sayIn } from './language';
import { sendPage } from './page';
import { linkButton, notice } from './parts';

export const SIGN_IN_PAGE = '/portal/sign-in';
export const SIGN_IN_LABEL = { ja: 'ログイン', en: 'Sign in' };

export const forVisitors = { access: 'visitor' } as const;
export const forEditors = { access: 'editor' } as const;

/** No session, the wrong member's, or a mailed link that is spent. */
const SIGNING_IN_HELPS = [401, 403, 410];

const SESSION_ENDED = {
  ja: 'ログインの有効期限が切れたため、送信できませんでした。もう一度ログインすると、入力した内容が残ったフォームに戻ります。',
  en: 'Your session has ended, so this was not sent. Sign in again, and you return to the form with what you typed.',
};

const signInThen = (next: string) => `${SIGN_IN_PAGE}?${new URLSearchParams({ next })}`;

function pageBefore({ headers: { referer = '' } }: FastifyRequest): string | undefined {
  const path = /^https?:\/\/[^/]+(\/(?:portal|office)\/[^?]*)/.exec(referer)?.[1];
  return path && [path, String(queryToReturn(referer))].filter(Boolean).join('?');
}

function showRefusal(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, messages } = refuse(error, request, reply);
  const isPost = request.method === 'POST';
  if (status === 401 && !isPost) return reply.redirect(signInThen(request.url), 303);

  const say = sayIn(request.language);
  const cameFrom = pageBefore(request);
  const wayOut = SIGNING_IN_HELPS.includes(status)
    ? linkButton(signInThen(cameFrom ?? ''), say(SIGN_IN_LABEL))
    : cameFrom && linkButton(cameFrom, say({ ja: '戻る', en: 'Back' }));
  return sendPage(reply, {
    title: say(
      isPost
        ? { ja: '完了できませんでした', en: 'That did not work' }
        : { ja: 'ページを表示できません', en: 'This page cannot be shown' },
    ),
    // typedInput.js looks for this id, and keeps the form's input for when its page opens again.
    body: html`<div id="${isPost ? 'post-failed' : 'page-failed'}">
      ${notice(say(status === 401 ? SESSION_ENDED : messages), 'error')} ${wayOut}
    </div>`,
  });
}

/** Sets up a group of pages: form posts, the choice of language, and refusals shown as pages. */
export async function servePages(server: FastifyInstance, site: Site): Promise<void> {
  await server.register(formBody);
  actOnce(server, site);
  followLanguageChoice(server);
  refuseForgedPosts(server, site.settings.publicUrl);

  server.setErrorHandler(showRefusal);
  server.get('/*', { config: forGuests }, () => {
    throw notFound();
  });
}
