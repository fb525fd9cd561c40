import nodemailer from 'nodemailer';

// By default nodemailer waits ten minutes for a mail server that has hung.
const TIMEOUTS_MS = {
  connectionTimeout: 15_000,
  greetingTimeout: 15_000,
  socketTimeout: 20_000,
};

export function createMailer({ url, from }) {
  const transport = nodemailer.createTransport(
    { url, ...TIMEOUTS_MS },
    { from },
  );
  return {
    /** Takes a nodemailer message. `to` is one address, never parsed as a list. */
    send: ({ to, ...message }) =>
      transport.sendMail({ ...message, to: { name: '', address: to } }),
  };
}
