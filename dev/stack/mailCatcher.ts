import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '@/lib/gateways';
import { LOOPBACK, ports } from './place';

export function startMailCatcher(onMail: (mail: Mail) => void): void {
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo)
          onMail({ to: address, subject, text });
        done();
      }, done);
    },
  });
  server.on('error', (error) =>
    console.error(`Mail catcher: ${error.message}`),
  );
  server.listen(ports.smtp, LOOPBACK);
}
