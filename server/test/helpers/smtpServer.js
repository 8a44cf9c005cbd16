import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts a loopback SMTP server that keeps messages in memory and refuses rejected@example.com. */
export async function startSmtpServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, session, callback) {
      callback(address === 'rejected@example.com' ? new Error(`No mailbox ${address}`) : null);
    },
    onData(stream, session, callback) {
      text(stream).then((source) => {
        messages.push({ email: session.envelope.rcptTo[0].address, source });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const getLatestMessage = (email) =>
    messages.findLast((message) => message.email === email).source;

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    getLatestMessage,
    getLatestCode: (email) => getLatestMessage(email).match(/code is (\d{6})/)[1],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
