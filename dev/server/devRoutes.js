const options = { config: { access: 'public' }, schema: { hide: true } };

function describeMessage({ to, subject, text, attachments }, address) {
  const links = attachments.map(
    ({ filename }, index) => `Attached: ${filename}  ${address}/${index}`,
  );
  return [`To: ${to}`, `Subject: ${subject}`, ...links, '', text].join('\n');
}

/** Lets a developer, or a test in another process, see and steer the stand-ins. */
export default async function devRoutes(
  app,
  { clock, mailbox, gateway, signOnProvider, settings },
) {
  app.put('/dev/clock', options, async ({ body }) => {
    clock.set(body.now);
    return { now: clock.now() };
  });

  app.post('/dev/sign-on', options, async ({ body }) => {
    const callback = await app.inject(
      await signOnProvider.signIn(body.url, body.person),
    );
    return { returnUrl: callback.headers.location };
  });

  app.get('/dev/gateway', options, async () => gateway.received);

  app.get('/dev/mail.json', options, async () =>
    mailbox.messages.map(message => ({
      ...message,
      attachments: message.attachments.map(({ filename }) => filename),
    })),
  );

  app.get('/dev/mail', options, async () => {
    const newestFirst = mailbox.messages
      .map((message, index) =>
        describeMessage(message, `${settings.PUBLIC_URL}/dev/mail/${index}`),
      )
      .reverse();
    return newestFirst.join(`\n${'─'.repeat(72)}\n`) || 'No mail yet.';
  });

  app.get('/dev/mail/:message/:attachment', options, ({ params }, reply) => {
    const { mimeType, content } =
      mailbox.messages[params.message].attachments[params.attachment];
    return reply.type(mimeType).send(content);
  });
}
