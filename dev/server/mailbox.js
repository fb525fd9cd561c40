import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** Mail to this domain is refused, to show what a failed delivery does. */
const REFUSED_DOMAIN = '@bounce.example';

/** A real SMTP server that keeps what it is sent in `messages`. */
export async function startMailbox() {
  const messages = [];

  async function keep(stream, envelope) {
    const message = await PostalMime.parse(await buffer(stream));
    messages.push({
      to: envelope.rcptTo.map(recipient => recipient.address).join(', '),
      subject: message.subject,
      text: message.text,
      attachments: message.attachments.map(
        ({ filename, mimeType, content }) => ({
          filename,
          mimeType,
          content: Buffer.from(content),
        }),
      ),
    });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, done) {
      done(
        address.endsWith(REFUSED_DOMAIN)
          ? new Error(`No mailbox for ${address}`)
          : null,
      );
    },
    onData(stream, { envelope }, done) {
      keep(stream, envelope).then(() => done(), done);
    },
  });
  // A sender that is killed mid-message is no fault of the mailbox.
  smtp.on('error', () => {});
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `smtp://127.0.0.1:${server.address().port}`,
    messages,
    sentTo: address => messages.filter(message => message.to === address),
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
