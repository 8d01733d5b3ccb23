import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from './environment';

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
}

/** Starts an SMTP server that passes each message to `onMail` and delivers none. */
export async function startSmtpSink(
  port: number,
  onMail: (mail: ReceivedMail) => void,
): Promise<SMTPServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      buffer(stream)
        .then(content => PostalMime.parse(content))
        .then(({ subject = '', text = '' }) => {
          const recipients = session.envelope.rcptTo.map(to => to.address);
          onMail({ recipients, subject, text });
          callback();
        }, callback);
    },
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return server;
}
