import nodemailer from 'nodemailer';
import { CODE_LIFETIME_MINUTES } from './db/signInCodes.js';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
// Below the app's 10 s request timeout, so that it receives the 503.
const SMTP_TIMEOUT_MS = 8000;

/** Adds defaults for the nodemailer options that the query string of smtpUrl omits. */
export function buildTransportUrl(smtpUrl) {
  if (!URL.canParse(smtpUrl)) {
    throw new TypeError('SMTP_URL is not a valid URL; percent-encode its user and password');
  }
  const url = new URL(smtpUrl);
  const defaultOptions = {
    requireTLS: !LOOPBACK_HOSTS.includes(url.hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaultOptions)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  return url.href;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = nodemailer.createTransport(buildTransportUrl(SMTP_URL));

  return {
    // Inboxes and lock screens are shared, so the message does not say what the app is for.
    async sendSignInCode({ email, code }) {
      await transport.sendMail({
        from: MAIL_FROM,
        to: email,
        subject: 'Your Morrow sign-in code',
        text: [
          `Your Morrow sign-in code is ${code}.`,
          `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      });
    },
  };
}
