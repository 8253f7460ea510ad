import nodemailer from 'nodemailer';
import type { Config } from '../config';
import type { MailSender } from './sender.types';

const SMTP_TIMEOUT_MS = 5000;

/** Returns `undefined` when no SMTP server is configured. */
export function createSmtpMailSender({ SMTP_URL, MAIL_FROM }: Config): MailSender | undefined {
  if (SMTP_URL === undefined) {
    return undefined;
  }
  const transport = nodemailer.createTransport({
    url: SMTP_URL,
    // Credentials never travel over an unencrypted connection.
    requireTLS: new URL(SMTP_URL).password !== '',
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    dnsTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 2 * SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: MAIL_FROM });
    },
  };
}
