import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { createServer, type Server } from './core/server';
import { createFunctions } from './createFunctions';
import { createSmtpMail } from './gateways/smtp';

function setting(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set. See docs/deploy.md.`);
  return value;
}

// Deploying reads this file to learn the secrets, before it has loaded `.env` itself.
if (existsSync('.env')) process.loadEnvFile();
const hasApple = Boolean(process.env.SALUSALO_APPLE_KEY_ID);

function connect(): Server {
  const contactEmail = setting('SALUSALO_CONTACT_EMAIL');
  return createServer(initializeApp(), {
    clock: Date,
    mail: createSmtpMail(setting('SMTP_URL'), `Salusalo <${contactEmail}>`),
    settings: {
      publicUrl: setting('SALUSALO_PUBLIC_URL'),
      webRoot: resolve('web'),
      contactEmail,
      appId: setting('SALUSALO_APP_ID'),
      androidCertFingerprints:
        process.env.SALUSALO_ANDROID_CERT_FINGERPRINTS?.split(/[\s,]+/) ?? [],
      apple: hasApple
        ? {
            origin: 'https://appleid.apple.com',
            teamId: setting('SALUSALO_APPLE_TEAM_ID'),
            keyId: setting('SALUSALO_APPLE_KEY_ID'),
            privateKey: setting('APPLE_PRIVATE_KEY'),
          }
        : null,
    },
  });
}

let server: Server | undefined;

module.exports = createFunctions(
  () => (server ??= connect()),
  hasApple ? ['SMTP_URL', 'APPLE_PRIVATE_KEY'] : ['SMTP_URL'],
);
