import { createTransport } from 'nodemailer';
import type { MailGateway } from '@/lib/gateways';

export function createSmtpMail(url: string, from: string): MailGateway {
  const transport = createTransport(url, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
