import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

/**
 * Starts a real SMTP server on loopback. Each entry of `replyCodes` refuses one recipient, in order.
 * With `isStalled`, it reads each message and never acknowledges it.
 */
export async function startSmtpServer({ replyCodes = [], port = 0, isStalled = false } = {}) {
  const messages = [];
  const recipientAttempts = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const responseCode = replyCodes[recipientAttempts.length];
      recipientAttempts.push(address);
      callback(responseCode && Object.assign(new Error('recipient refused'), { responseCode }));
    },
    onData(stream, _session, callback) {
      simpleParser(stream).then((message) => {
        messages.push(message);
        if (!isStalled) callback();
      }, callback);
    },
  });
  // A client that is killed during a delivery resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    messages,
    recipientAttempts,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
