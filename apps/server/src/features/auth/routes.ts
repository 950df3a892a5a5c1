import {
  PasswordResetInputSchema,
  RefreshTokenInputSchema,
  SessionSchema,
  SetPasswordInputSchema,
  SignInInputSchema,
} from '@groundworks/domain/auth/schemas';
import type { App } from '../../http/App';
import type { ServerContext } from '../../ServerContext';
import { requestPasswordReset } from './requestPasswordReset';
import { endSession, refreshSession } from './sessions';
import { setPassword } from './setPassword';
import { signIn } from './signIn';

export function registerAuthRoutes(app: App, context: ServerContext): void {
  app.post(
    '/auth/sign-in',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in', body: SignInInputSchema, response: { 200: SessionSchema } },
    },
    (request) => signIn(context, request.body, request.ip),
  );

  app.post(
    '/auth/set-password',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Set a password with an invitation or reset code, and sign in',
        body: SetPasswordInputSchema,
        response: { 200: SessionSchema },
      },
    },
    (request) => setPassword(context, request.body, request.ip),
  );

  app.post(
    '/auth/request-password-reset',
    { config: { access: 'public' }, schema: { summary: 'E-mail a reset code', body: PasswordResetInputSchema } },
    async (request, reply) => {
      await requestPasswordReset(context, request.body.email, request.ip);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: { summary: 'Rotate the tokens', body: RefreshTokenInputSchema, response: { 200: SessionSchema } },
    },
    (request) => refreshSession(context, request.body.refresh_token),
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'public' }, schema: { summary: 'Revoke a token family', body: RefreshTokenInputSchema } },
    async (request, reply) => {
      await endSession(context, request.body.refresh_token);
      return reply.status(204).send();
    },
  );
}
