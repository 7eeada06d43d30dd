import nodemailer from 'nodemailer';

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(smtpUrl);
  return {
    async send({ to, subject, text, html }) {
      await transport.sendMail({ from: mailFrom, to, subject, text, html });
    },
  };
}
