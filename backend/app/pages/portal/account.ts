import { z } from 'zod';
import { forGuests, type Routes } from '../../http/routes';
import { resendVerification } from '../../services/account';
import { postForm } from '../kit/forms';
import { html } from '../kit/html';
import { sayIn } from '../kit/language';
import { sendPage } from '../kit/page';
import { button, card, facts, linkButton, notice, row } from '../kit/parts';
import { forVisitors } from '../kit/servePages';
import { ACCOUNT_PAGE } from './destination';

const MAIL_SENT = { ja: '確認メールを送信しました。', en: 'The verification mail is on its way.' };

const UNVERIFIED = {
  ja: 'メールアドレスが未確認です。確認すると、大会の記録が表示されるようになります。',
  en: 'Your address is not verified yet. Your race results appear once it is.',
};

const accountQuery = z.object({ done: z.literal('mail').optional() });

export const accountPages: Routes = async (server, { site }) => {
  server.get('/', { config: forGuests }, (_request, reply) => reply.redirect(ACCOUNT_PAGE));

  server.get(
    '/account',
    { config: forVisitors, schema: { querystring: accountQuery } },
    async ({ userId, language, query: { done } }, reply) => {
      const { name, email, emailVerified, isEditor } = await site.portal.accounts.readAccount(userId);
      const say = sayIn(language);
      const resend = button(say({ ja: '確認メールを再送', en: 'Send the mail again' }), 'quiet');
      return sendPage(reply, {
        title: say({ ja: 'アカウント', en: 'Your account' }),
        body: [
          done && notice(say(MAIL_SENT), 'success'),
          card(
            facts([
              [say({ ja: 'お名前', en: 'Name' }), name],
              [say({ ja: 'メールアドレス', en: 'Email address' }), email],
            ]),
          ),
          !emailVerified &&
            card(html`<p>${say(UNVERIFIED)}</p>`, postForm('/portal/verification-mail', resend)),
          linkButton('/', say({ ja: '大会を探す', en: 'Find races' })),
          row(
            linkButton('/portal/plans', say({ ja: 'エントリー予定', en: 'Planned races' }), 'quiet'),
            isEditor && linkButton('/office', say({ ja: '管理画面', en: 'Back office' }), 'quiet'),
            postForm('/portal/sign-out', button(say({ ja: 'ログアウト', en: 'Sign out' }), 'quiet')),
          ),
        ],
      });
    },
  );

  server.post('/verification-mail', { config: forVisitors }, async (request, reply) => {
    await resendVerification(site, request.userId, request.language);
    return reply.redirect(`${ACCOUNT_PAGE}?done=mail`, 303);
  });
};
