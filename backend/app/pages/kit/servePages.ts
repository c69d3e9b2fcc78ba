import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance } from 'fastify';
import { refuse } from '../../http/refusals';
import type { Site } from '../../services/site';
import { refuseForgedPosts } from './forgery';
import { followLanguageChoice, sayIn } from './language';
import { sendPage } from './page';
import { notice } from './parts';

export const SIGN_IN_PAGE = '/portal/sign-in';

export const forVisitors = { access: 'visitor' } as const;
export const forEditors = { access: 'editor' } as const;

/** Sets up a group of pages: form posts, the choice of language, and refusals shown as pages. */
export async function servePages(server: FastifyInstance, { settings }: Site): Promise<void> {
  await server.register(formBody);
  followLanguageChoice(server);
  refuseForgedPosts(server, settings.publicUrl);

  server.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, messages } = refuse(error, request, reply);
    if (status === 401 && request.method === 'GET') {
      return reply.redirect(`${SIGN_IN_PAGE}?${new URLSearchParams({ next: request.url })}`, 303);
    }
    const say = sayIn(request.language);
    return sendPage(reply, {
      title: say({ ja: 'ページを表示できません', en: 'This page cannot be shown' }),
      body: notice(say(messages), 'error'),
    });
  });
}
