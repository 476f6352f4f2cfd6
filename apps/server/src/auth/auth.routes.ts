import {
  confirmationSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
  type Credentials
} from '@logbook/core/accounts';
import { errorResponses } from '../http/errors';
import { limitRate } from '../http/rate-limit';
import { noContent, type Routes } from '../http/routes';
import { deleteAccount, signIn, signUp } from './account.repository';
import { BEARER, bearerTokenOf, byAccount, requireSignIn } from './guard';
import { endToken } from './token.repository';

export const authRoutes: Routes = async (app, { db, config }) => {
  const perAddress = { max: config.AUTH_RATE_LIMIT, minutes: 15 };
  const guesses = { max: 20, minutes: 15 };

  app.post(
    '/auth/signup',
    {
      onRequest: limitRate(app, { name: 'sign-up', ...perAddress }),
      schema: {
        summary: 'Create an account and sign in',
        body: signUpSchema,
        response: { 201: signedInSchema, ...errorResponses }
      }
    },
    async ({ body }, reply) => reply.code(201).send(await signUp(db, body))
  );

  app.post(
    '/auth/login',
    {
      onRequest: limitRate(app, { name: 'sign-in', ...perAddress }),
      preHandler: limitRate(app, {
        name: 'password',
        ...guesses,
        by: ({ body }) => (body as Credentials).email
      }),
      schema: {
        summary: 'Sign in',
        body: signInSchema,
        response: { 200: signedInSchema, ...errorResponses }
      }
    },
    ({ body }) => signIn(db, body)
  );

  app.post(
    '/auth/logout',
    {
      onRequest: requireSignIn(db),
      schema: {
        summary: 'End this token',
        security: BEARER,
        response: noContent
      }
    },
    async (request, reply) => {
      await endToken(db, bearerTokenOf(request));
      return reply.code(204).send();
    }
  );

  app.delete(
    '/account',
    {
      onRequest: [
        requireSignIn(db),
        limitRate(app, { name: 'deletion', ...guesses, by: byAccount })
      ],
      schema: {
        summary: 'Delete the account and all that it owns',
        security: BEARER,
        body: confirmationSchema,
        response: noContent
      }
    },
    async ({ userId, body }, reply) => {
      await deleteAccount(db, userId, body.password);
      return reply.code(204).send();
    }
  );
};
