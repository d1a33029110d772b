// Signing up, in and out, and resetting a password.
import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { forgotInput, resetInput, signInInput, signUpInput } from '../accounts/inputs';
import { RATES } from '../accounts/limits';
import { emailResetLink, resetPassword } from '../accounts/passwordReset';
import { endSessions } from '../accounts/sessions';
import { signIn, signUp } from '../accounts/signIn';
import { sessions } from '../db/schema/accounts';
import { clientAddress, requireSession } from '../middleware/caller';
import { parseInput } from '../middleware/input';
import type { Services } from '../services';

export function authRoutes(services: Services): Router {
  const { db, bus, limiter, log } = services;
  const router = Router();

  router.post('/auth/signup', async (request, response) => {
    const form = parseInput(signUpInput, request.body);
    await limiter.spend(RATES.signUpsByAddress, clientAddress(services, request));
    response.json(await signUp(services, form));
  });

  router.post('/auth/login', async (request, response) => {
    const form = parseInput(signInInput, request.body);
    response.json(await signIn(services, form, clientAddress(services, request)));
  });

  router.post('/auth/logout', async (request, response) => {
    const session = await requireSession(services, request);
    bus.closeSessions(await endSessions(db, eq(sessions.id, session.id)));
    response.json({});
  });

  router.post('/auth/forgot', async (request, response) => {
    const { email } = parseInput(forgotInput, request.body);
    await limiter.spend(RATES.resetsByAddress, clientAddress(services, request));
    await limiter.spend(RATES.resetsByEmail, email);
    // Answering first keeps both the reply and its timing the same with or without an account.
    response.json({});
    await emailResetLink(services, email).catch((err) => log.error({ err }, 'A reset link was not sent'));
  });

  router.post('/auth/reset', async (request, response) => {
    const { token, password } = parseInput(resetInput, request.body);
    await limiter.spend(RATES.linksByAddress, clientAddress(services, request));
    response.json(await resetPassword(services, token, password));
  });

  return router;
}
