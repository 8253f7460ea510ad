export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

/** Resolves once the mail server has accepted the message. */
export interface MailSender {
  sendMail(message: MailMessage): Promise<void>;
}

export interface SmsMessage {
  /** A phone number in E.164 format. */
  to: string;
  text: string;
}

/** Resolves once the provider has accepted the message. */
export interface SmsSender {
  sendSms(message: SmsMessage): Promise<void>;
}
