import {createTransport} from 'nodemailer';

export type Mail = {to: string; subject: string; text: string};

export type Mailer = {
  /** Resolves when the mail server has accepted the message. */
  sendMail: (mail: Mail) => Promise<void>;
};

/** nodemailer's defaults are minutes long, and the phone waits for the outcome. */
const SMTP_TIMEOUT_MS = 10_000;

export const createSmtpMailer = (smtpUrl: string, from: string): Mailer => {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendMail: async mail => {
      await transport.sendMail({...mail, from});
    },
  };
};
