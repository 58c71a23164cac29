import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import { fastify } from 'fastify';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback, without TLS, that keeps the mail it is given. */
export async function startSmtp(options = {}) {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      received.push({ ...(await PostalMime.parse(await buffer(stream))), recipients });
      done();
    },
    ...options,
  });
  // A client that distrusts the certificate hangs up in the middle of the handshake.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://neeljyot:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    received,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

/** Kannel's `sendsms` on loopback. It keeps the parameters of each message that it accepts. */
export async function startKannel() {
  const received = [];
  const app = fastify({ forceCloseConnections: true });
  app.get('/cgi-bin/sendsms', ({ query }, reply) => {
    if (query.password !== 'secret') return reply.status(403).send('Authorization failed');
    received.push({ ...query });
    return reply.status(202).send('0: Accepted for delivery');
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url: `${origin}/cgi-bin/sendsms?username=neeljyot&password=secret`,
    received,
    stop: () => app.close(),
  };
}
