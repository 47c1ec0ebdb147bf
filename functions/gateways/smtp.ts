import { createTransport } from 'nodemailer';
import type { MailGateway } from '@/lib/gateways';

const TIMEOUT_MS = 8000;

/** Insists on TLS, unless the URL says `?requireTLS=false`. */
export function createSmtpMail(url: string, from: string): MailGateway {
  const server = new URL(url);
  if (!server.searchParams.has('requireTLS'))
    server.searchParams.set('requireTLS', 'true');

  return {
    async send({ unsubscribeUrl, ...mail }) {
      const transport = createTransport(server.href, { from });
      let handedOver = false;
      transport.use('stream', ({ message }, next) => {
        message.processFunc((body) =>
          body.on('end', () => (handedOver = true)),
        );
        next();
      });
      const message = {
        ...mail,
        signal: AbortSignal.timeout(TIMEOUT_MS),
        headers: unsubscribeUrl
          ? {
              'List-Unsubscribe': `<${unsubscribeUrl}>`,
              'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
            }
          : undefined,
      };
      await transport.sendMail(message).catch((error) => {
        // A server that has the whole message and has not said no will deliver it. A retry would double it.
        if (!handedOver || error.responseCode) throw error;
      });
    },
  };
}
