import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createMailer } from '../../src/config/mailer.js';

/**
 * Starts an SMTP server on loopback. `messages` holds each mail as parsed by mailparser, and
 * `mailer` is the real mailer pointed at `url`. After `stop()`, `start()` reuses the port.
 */
export async function startSmtpServer() {
  const messages = [];
  let smtpServer;
  let port = 0;

  async function start() {
    smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      async onData(stream, _session, callback) {
        messages.push(await simpleParser(stream));
        callback();
      },
    });
    // A client that is killed mid-session resets its connection.
    smtpServer.on('error', (error) => {
      if (error.code !== 'ECONNRESET') throw error;
    });
    const listener = smtpServer.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    port = listener.address().port;
  }

  await start();
  const url = `smtp://127.0.0.1:${port}`;
  return {
    url,
    messages,
    mailer: createMailer({ smtpUrl: url, mailFrom: 'Rifqa <no-reply@example.com>' }),
    findMessages: (email) => messages.filter((message) => message.to.text === email),
    start,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
