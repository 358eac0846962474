import {SECOND} from './clock';
import type {Config} from './config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

export async function createMailer(
  config: Config,
  print: (line: string) => void,
): Promise<Mailer> {
  if (!config.SMTP_URL) {
    return {
      send: ({to, subject}) =>
        Promise.resolve(print(`Mail to ${to}: ${subject}`)),
      close() {},
    };
  }

  const {createTransport} = await import('nodemailer');
  const transport = createTransport({
    url: config.SMTP_URL,
    // Otherwise the password goes in the clear to a server that offers no STARTTLS.
    requireTLS: new URL(config.SMTP_URL).password !== '',
    pool: true,
    maxConnections: 10,
    connectionTimeout: 8 * SECOND,
    greetingTimeout: 8 * SECOND,
    socketTimeout: 30 * SECOND,
  });
  return {
    async send({to, subject, text}) {
      // A company's own mail server usually accepts senders of its own domain only.
      const sender =
        config.MAIL_FROM ?? `staffroom${to.slice(to.lastIndexOf('@'))}`;
      await transport.sendMail({
        from: {name: 'Staffroom', address: sender},
        to: {name: '', address: to},
        subject,
        text,
      });
    },
    close: () => transport.close(),
  };
}
