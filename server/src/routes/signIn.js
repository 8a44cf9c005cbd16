import { createHmac, randomInt } from 'node:crypto';
import { upsertAccount } from '../db/accounts.js';
import { getUndeletedProfiles } from '../db/records.js';
import { createSession } from '../db/sessions.js';
import { consumeCode, releaseSend, reserveSend, saveCode } from '../db/signInCodes.js';
import { runTransaction } from '../db/transaction.js';
import { HttpError } from '../errors.js';
import { describeEmptyResponse, describeError } from '../schemas/messages.js';

const requestCodeSchema = {
  operationId: 'requestSignInCode',
  summary: 'Email a sign-in code',
  body: { $ref: 'SignInCodeRequest#' },
  response: {
    204: describeEmptyResponse('Code sent, whether or not the email has an account'),
    400: describeError('Invalid email'),
    429: describeError('Send limit of the email or rate limit of the client address reached'),
    503: describeError('SMTP delivery failed'),
  },
};

const verifyCodeSchema = {
  operationId: 'verifySignInCode',
  summary: 'Exchange a code for a session, creating the account if necessary',
  body: { $ref: 'VerifyRequest#' },
  response: {
    200: { description: 'Signed in', $ref: 'VerifyResponse#' },
    400: describeError('Malformed, wrong, expired or used code'),
    429: describeError('Attempt limit of the email or rate limit of the client address reached'),
  },
};

async function normalizeCredentials({ body }) {
  if (typeof body?.email === 'string') body.email = body.email.trim().toLowerCase();
  if (typeof body?.code === 'string') body.code = body.code.replaceAll(/\s/g, '');
}

export async function signInRoutes(app, { mailer, signInCodeSecret }) {
  const routeOptions = {
    config: { rateLimit: { max: 30, timeWindow: '10 minutes' } },
    preValidation: normalizeCredentials,
  };

  // Keyed, because an unkeyed hash of a 6-digit code is reversed in seconds.
  function computeHmac(...values) {
    return createHmac('sha256', signInCodeSecret).update(values.join('\n')).digest();
  }

  async function requestCode(request, reply) {
    const { email } = request.body;
    const emailHash = computeHmac(email);
    if (!(await reserveSend(app.pool, emailHash))) {
      throw new HttpError(429, 'Too many codes requested for this email');
    }

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    try {
      await mailer.sendSignInCode({ email, code });
    } catch (cause) {
      await releaseSend(app.pool, emailHash);
      throw new HttpError(503, 'Sending the sign-in code failed', { cause });
    }
    // Saved after delivery, so a failed resend leaves the previous code valid.
    await saveCode(app.pool, emailHash, computeHmac(email, code));
    return reply.code(204).send();
  }

  async function verifyCode(request) {
    const { email, code } = request.body;
    const result = await consumeCode(app.pool, computeHmac(email), computeHmac(email, code));
    if (result === 'limited') throw new HttpError(429, 'Too many attempts for this email');
    if (result === 'rejected') throw new HttpError(400, 'code is wrong, expired or already used');

    return runTransaction(app.pool, async (client) => {
      const accountId = await upsertAccount(client, email);
      return {
        token: await createSession(client, accountId),
        accountId,
        profiles: await getUndeletedProfiles(client, accountId),
      };
    });
  }

  app.post('/auth/request', { ...routeOptions, schema: requestCodeSchema }, requestCode);
  app.post('/auth/verify', { ...routeOptions, schema: verifyCodeSchema }, verifyCode);
}
