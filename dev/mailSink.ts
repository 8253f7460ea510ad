import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import type { MailMessage } from '../server/src/mail/sender.types';

interface MailSink {
  /** The value for `SMTP_URL`. */
  url: string;
  messages: MailMessage[];
  close(): Promise<void>;
}

/** Reads Katori's own messages, which are single-part ASCII text. */
function parseMessage(to: string, source: string): MailMessage {
  const [headers = '', ...paragraphs] = source.split('\r\n\r\n');
  const subject = /^Subject: (.*)$/m.exec(headers)?.[1] ?? '';
  return { to, subject, text: paragraphs.join('\n\n').trim() };
}

/** Starts an SMTP server on loopback that keeps messages in memory and delivers none. */
export async function startMailSink(
  onMessage?: (message: MailMessage) => void,
  port = 0,
): Promise<MailSink> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      readText(stream).then(source => {
        for (const { address } of session.envelope.rcptTo) {
          const message = parseMessage(address, source);
          messages.push(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.warn(`Mail sink: ${error.message}`));

  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
