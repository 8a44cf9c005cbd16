import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { buildTransportUrl, createSmtpMailer } from '../src/mailer.js';
import { startSmtpServer } from './helpers/smtpServer.js';

describe('SMTP mailer', () => {
  let smtpServer;

  before(async () => {
    smtpServer = await startSmtpServer();
  });
  after(() => smtpServer.close());

  function sendCode(SMTP_URL) {
    const mailer = createSmtpMailer({ SMTP_URL, MAIL_FROM: 'Morrow <sign-in@example.com>' });
    return mailer.sendSignInCode({ email: 'sam@example.com', code: '012345' });
  }

  it('delivers the code', async () => {
    await sendCode(smtpServer.smtpUrl);

    assert.equal(smtpServer.getLatestCode('sam@example.com'), '012345');
  });

  it('does not reveal the purpose of the app', async () => {
    await sendCode(smtpServer.smtpUrl);

    assert.doesNotMatch(
      smtpServer.getLatestMessage('sam@example.com'),
      /\b(bed(wetting)?|wet|dry|night|enuresis|diary|treatment|health)\b/i,
    );
  });

  it('requires TLS for a host other than loopback', () => {
    assert.match(buildTransportUrl('smtp://smtp.example.com:587'), /requireTLS=true/);
  });

  it('refuses a server without STARTTLS when requireTLS is set', async () => {
    await assert.rejects(sendCode(`${smtpServer.smtpUrl}?requireTLS=true`), { code: 'ETLS' });
  });
});
