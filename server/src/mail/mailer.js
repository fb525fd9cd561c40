import nodemailer from 'nodemailer';

export function createMailer({ url, from }) {
  const transport = nodemailer.createTransport(url, { from });
  return {
    /** Takes a nodemailer message. `to` is one address, never parsed as a list. */
    send: ({ to, ...message }) =>
      transport.sendMail({ ...message, to: { name: '', address: to } }),
  };
}
