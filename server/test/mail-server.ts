import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. Give an app its `settings`; what arrives is in `received`. */
export async function startMailServer() {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject, text, headers } = await PostalMime.parse(await buffer(stream));
      received.push({
        to: envelope.rcptTo[0].address,
        subject,
        text,
        headers: Object.fromEntries(headers.map(({ key, value }) => [key, value])),
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    received,
    settings: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, MAIL_FROM: 'market@example.org' },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
