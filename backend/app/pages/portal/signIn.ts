import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { accountEmailSchema, displayNameSchema, passwordSchema } from '@domain/schemas/account';
import { floodGuard } from '../../http/limits';
import { forGuests, type Routes } from '../../http/routes';
import { sampleAccounts, type SampleAccount } from '../../services/sampleAccounts';
import { postForm } from '../kit/forms';
import { html } from '../kit/html';
import { sayIn, type Say } from '../kit/language';
import { sendPage } from '../kit/page';
import { button, card, row } from '../kit/parts';
import { SIGN_IN_LABEL, SIGN_IN_PAGE } from '../kit/servePages';
import { EMPTY_FORM, refusalNotice, submit, typedValues, type FormState } from '../kit/submission';
import { emailField, FAULTS, linkList, nameField, passwordField } from './accountFields';
import { ACCOUNT_PAGE, destinationOf, sameWayTo } from './destination';

const signInSchema = z.object({ email: accountEmailSchema, password: passwordSchema });
const signUpSchema = signInSchema.extend({ name: displayNameSchema });

const sampleChoice = (say: Say, samples: SampleAccount[]) =>
  samples.length > 0 &&
  card(
    html`<h2>${say({ ja: 'サンプルのアカウントで試す', en: 'Try a sample account' })}</h2>`,
    postForm(
      '',
      row(samples.map(({ label, email }) => button(say(label), 'quiet', { name: 'sample', value: email }))),
    ),
  );

function showSignIn(reply: FastifyReply, form: FormState, samples: SampleAccount[]) {
  const { request } = reply;
  const say = sayIn(request.language);
  return sendPage(reply, {
    title: say(SIGN_IN_LABEL),
    body: [
      refusalNotice(form),
      postForm('', emailField(say, form), passwordField(say, form, 'current'), button(say(SIGN_IN_LABEL))),
      sampleChoice(say, samples),
      linkList(
        [sameWayTo('sign-up', request), say({ ja: '新規登録（無料）', en: 'Create a free account' })],
        [
          sameWayTo('forgot-password', request),
          say({ ja: 'パスワードをお忘れの方', en: 'Forgot your password?' }),
        ],
      ),
    ],
  });
}

function showSignUp(reply: FastifyReply, form: FormState) {
  const say = sayIn(reply.request.language);
  const promise = say({
    ja: '登録は無料です。登録後すぐに大会へエントリーできます。',
    en: 'It is free, and you can enter a race straight away.',
  });
  return sendPage(reply, {
    title: say({ ja: '新規登録', en: 'Sign up' }),
    body: [
      html`<p>${promise}</p>`,
      refusalNotice(form),
      postForm(
        '',
        nameField(say, form),
        emailField(say, form),
        passwordField(say, form, 'new'),
        button(say({ ja: '登録する', en: 'Create account' })),
      ),
      linkList([
        sameWayTo('sign-in', reply.request),
        say({ ja: 'アカウントをお持ちの方はログイン', en: 'Have an account? Sign in' }),
      ]),
    ],
  });
}

export const signInPages: Routes = async (server, { site }) => {
  const { accounts } = site.portal;
  const refuseFlood = floodGuard(server);

  /** A sign-in for the app leaves no cookie, so signing out of the app leaves nothing behind in the browser. */
  async function signIn(reply: FastifyReply, given: z.infer<typeof signInSchema>) {
    const session = await accounts.signIn({ ...given, clientAddress: reply.request.ip });
    const { authorize, next = ACCOUNT_PAGE } = destinationOf(reply.request);
    if (!authorize) return reply.header('set-cookie', session).redirect(next, 303);
    const backToApp = await accounts.authorize(new URLSearchParams(authorize), session);
    return reply.redirect(backToApp ?? sameWayTo('sign-in', reply.request), 303);
  }

  server.get('/sign-in', { config: forGuests }, async (_request, reply) =>
    showSignIn(reply, EMPTY_FORM, await sampleAccounts(site)),
  );
  server.post('/sign-in', { config: forGuests }, async (request, reply) => {
    const samples = await sampleAccounts(site);
    const sample = samples.find(({ email }) => email === typedValues(request).sample);
    if (sample) return signIn(reply, sample);
    return submit(reply, {
      schema: signInSchema,
      faults: FAULTS,
      show: (form) => showSignIn(reply, form, samples),
      act: (given) => refuseFlood(request).then(() => signIn(reply, given)),
    });
  });

  server.get('/sign-up', { config: forGuests }, (_request, reply) => showSignUp(reply, EMPTY_FORM));
  server.post('/sign-up', { config: forGuests }, (request, reply) =>
    submit(reply, {
      schema: signUpSchema,
      faults: FAULTS,
      show: (form) => showSignUp(reply, form),
      async act(given) {
        await refuseFlood(request);
        const id = await accounts.createAccount({ ...given, emailVerified: false });
        // Entering does not wait for the mail, which can be asked for again.
        accounts
          .mailVerification(id, request.language)
          .catch((err) => request.log.warn({ err }, 'no verification mail'));
        return signIn(reply, given);
      },
    }),
  );

  server.post('/sign-out', { config: forGuests }, async (request, reply) =>
    reply.header('set-cookie', await accounts.signOut(request.headers)).redirect(SIGN_IN_PAGE, 303),
  );
};
