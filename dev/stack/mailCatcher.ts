import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, startListening } from './listen';

export type Mail = { to: string; subject: string; text: string };

/** Starts an SMTP server on a free port that passes each mail to `onMail` and relays none. */
export async function startMailCatcher(onMail: (mail: Mail) => void) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        envelope.rcptTo.forEach(recipient => onMail({ to: recipient.address, subject, text }));
        acknowledge();
      }, acknowledge);
    },
  });
  smtpServer.on('error', error => console.error(`Mail catcher: ${error.message}`));
  const address = await startListening(smtpServer.server, LOOPBACK_HOST, 0);

  return { url: `smtp://${address}`, stop: () => smtpServer.close() };
}
