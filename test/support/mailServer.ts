import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const LOGIN = { username: 'rackmates', password: 'p@ss word' };

/** A real SMTP server on loopback that wants a login, and keeps each message as it came. */
export async function startMailServer() {
  const received: { from: string; to: string; raw: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, done) {
      if (username === LOGIN.username && password === LOGIN.password) done(null, { user: username });
      else done(new Error('Wrong login'));
    },
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('nobody@') ? new Error(`<${address}> is unknown`) : null),
    onData(stream, { envelope }, done) {
      text(stream).then((raw) => {
        received.push({ from: envelope.mailFrom.address, to: envelope.rcptTo[0].address, raw });
        done();
      }, done);
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const { port } = smtp.server.address() as AddressInfo;
  return {
    url: `smtp://${LOGIN.username}:${encodeURIComponent(LOGIN.password)}@127.0.0.1:${port}`,
    received,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
