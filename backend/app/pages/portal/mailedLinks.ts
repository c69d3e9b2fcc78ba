import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { accountEmailSchema, passwordSchema } from '@domain/schemas/account';
import { floodGuard } from '../../http/limits';
import { forGuests, type Routes } from '../../http/routes';
import { postForm } from '../kit/forms';
import { html } from '../kit/html';
import { sayIn } from '../kit/language';
import { sendPage } from '../kit/page';
import { button, linkButton, notice } from '../kit/parts';
import { SIGN_IN_LABEL } from '../kit/servePages';
import { EMPTY_FORM, refusalNotice, submit, type FormState } from '../kit/submission';
import { emailField, FAULTS, linkList, passwordField } from './accountFields';
import { sameWayTo } from './destination';

const withToken = { querystring: z.object({ token: z.string().max(200) }) };

const WORDS = {
  reset: { ja: 'パスワードの再設定', en: 'Reset your password' },
  resetHelp: {
    ja: '登録したメールアドレスに、再設定用のリンクをお送りします。',
    en: 'We will mail you a link that sets a new one.',
  },
  resetSent: {
    ja: '登録済みのメールアドレスであれば、再設定用のリンクをお送りしました。1時間以内に開いてください。',
    en: 'If that address has an account, a link is on its way. Open it within an hour.',
  },
  sendLink: { ja: 'リンクを送信', en: 'Send the link' },
  backToSignIn: { ja: 'ログインに戻る', en: 'Back to sign-in' },
  choose: { ja: '新しいパスワード', en: 'Choose a password' },
  chooseHelp: {
    ja: '設定すると、すべての端末からログアウトします。',
    en: 'Setting it signs you out on every device.',
  },
  set: { ja: '設定する', en: 'Set password' },
  done: { ja: '設定が完了しました', en: 'All set' },
  passwordSet: {
    ja: 'パスワードを設定しました。アプリに戻り、新しいパスワードでログインしてください。',
    en: 'Your password is set. Go back to the app and sign in with it.',
  },
  verify: { ja: 'メールアドレスの確認', en: 'Verify your address' },
  verifyHelp: {
    ja: 'このメールアドレスでご自身が登録した場合は、ボタンを押してください。',
    en: 'Press the button if it was you who signed up with this address.',
  },
  confirm: { ja: '確認する', en: 'Verify' },
  verified: {
    ja: 'メールアドレスを確認しました。アプリに戻ってご利用ください。',
    en: 'Your address is verified. You can go back to the app.',
  },
};

function showResetRequest(reply: FastifyReply, form: FormState | 'sent') {
  const say = sayIn(reply.request.language);
  return sendPage(reply, {
    title: say(WORDS.reset),
    body: [
      form === 'sent'
        ? notice(say(WORDS.resetSent), 'success')
        : [
            html`<p>${say(WORDS.resetHelp)}</p>`,
            refusalNotice(form),
            postForm('', emailField(say, form), button(say(WORDS.sendLink))),
          ],
      linkList([sameWayTo('sign-in', reply.request), say(WORDS.backToSignIn)]),
    ],
  });
}

const addressAnd = (email: string, help: string) => html`<p><strong>${email}</strong><br />${help}</p>`;

/** Opening a link changes nothing, since mail scanners open links too. Its page's button does. */
export const mailedLinkPages: Routes = async (server, { site }) => {
  const { accounts } = site.portal;
  const refuseFlood = floodGuard(server);

  server.get('/forgot-password', { config: forGuests }, (_, reply) => showResetRequest(reply, EMPTY_FORM));
  server.post('/forgot-password', { config: forGuests }, (request, reply) =>
    submit(reply, {
      schema: z.object({ email: accountEmailSchema }),
      faults: FAULTS,
      show: (form) => showResetRequest(reply, form),
      async act({ email }) {
        await refuseFlood(request);
        await accounts.mailPasswordReset(email, request.language);
        return showResetRequest(reply, 'sent');
      },
    }),
  );

  async function showNewPassword(reply: FastifyReply, token: string, form: FormState) {
    const { email } = await accounts.holderOfLink('set-password', token);
    const say = sayIn(reply.request.language);
    return sendPage(reply, {
      title: say(WORDS.choose),
      body: [
        addressAnd(email, say(WORDS.chooseHelp)),
        refusalNotice(form),
        postForm('', passwordField(say, form, 'new'), button(say(WORDS.set))),
      ],
    });
  }

  server.get('/set-password', { config: forGuests, schema: withToken }, (request, reply) =>
    showNewPassword(reply, request.query.token, EMPTY_FORM),
  );
  server.post('/set-password', { config: forGuests, schema: withToken }, (request, reply) =>
    submit(reply, {
      schema: z.object({ password: passwordSchema }),
      faults: FAULTS,
      show: (form) => showNewPassword(reply, request.query.token, form),
      async act({ password }) {
        await refuseFlood(request);
        const { email, isEditor } = await accounts.setPassword(request.query.token, password);
        // A member gets no session: the link opens in the phone's browser, where the next person would find it.
        if (!isEditor) return reply.redirect('/portal/password-set', 303);
        const session = await accounts.signIn({ email, password, clientAddress: request.ip });
        return reply.header('set-cookie', session).redirect('/office', 303);
      },
    }),
  );
  server.get('/password-set', { config: forGuests }, (request, reply) => {
    const say = sayIn(request.language);
    return sendPage(reply, {
      title: say(WORDS.done),
      body: [notice(say(WORDS.passwordSet), 'success'), linkButton('/sign-in', say(SIGN_IN_LABEL))],
    });
  });

  server.get('/verify', { config: forGuests, schema: withToken }, async (request, reply) => {
    const { email } = await accounts.holderOfLink('verify', request.query.token);
    const say = sayIn(request.language);
    return sendPage(reply, {
      title: say(WORDS.verify),
      body: [addressAnd(email, say(WORDS.verifyHelp)), postForm('', button(say(WORDS.confirm)))],
    });
  });
  server.post('/verify', { config: forGuests, schema: withToken }, async (request, reply) => {
    await accounts.verifyAddress(request.query.token);
    const say = sayIn(request.language);
    return sendPage(reply, { title: say(WORDS.verify), body: notice(say(WORDS.verified), 'success') });
  });
};
