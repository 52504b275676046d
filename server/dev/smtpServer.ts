import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnPort } from '../src/http/listenOnPort.js';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
}

export interface LocalSmtpServer {
  port: number;
  url: string;
  stop: () => Promise<void>;
}

/** Starts an SMTP server on loopback that passes each mail to `onMail` and delivers none. */
export async function startSmtpServer(
  onMail: (mail: ReceivedMail) => void,
  port = 0,
): Promise<LocalSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipient = session.envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream).then(({ subject = '', text = '' }: ParsedMail) => {
        onMail({ recipient, subject, text });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP connection failed: ${error.message}`));
  const boundPort = await listenOnPort(smtpServer.server, port, '127.0.0.1');

  return {
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
