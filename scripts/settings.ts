import { existsSync } from 'node:fs';
import { z } from 'zod/v3';
import { refuse } from '../lib/refusal';

const text = () => z.string({ required_error: 'is missing' });

/** What an operator sets in `.env`, each name after `SALUSALO_`. */
const schema = z.object({
  PROJECT_ID: text(),
  FIREBASE_API_KEY: text(),
  PUBLIC_URL: text()
    .regex(/^https:\/\/[\w.-]+\/?$/, 'must be an https:// address with no path')
    .transform((url) => url.replace(/\/$/, '')),
  CONTACT_EMAIL: text().email('must be an email address'),
  APP_ID: text().regex(
    /^[a-z]\w*(\.[a-z]\w*)+$/i,
    'must look like com.example.salusalo',
  ),
  GOOGLE_WEB_CLIENT_ID: text().optional(),
  GOOGLE_IOS_CLIENT_ID: text().optional(),
  APPLE_TEAM_ID: text().optional(),
  APPLE_KEY_ID: text().optional(),
  ANDROID_CERT_FINGERPRINTS: text().optional(),
  MAPS_KEY_ANDROID: text().optional(),
  MAPS_KEY_IOS: text().optional(),
});

export type Settings = z.output<typeof schema>;

/** The web app works without these. Each needs all of its settings, or none. */
export const OPTIONAL_FEATURES: Record<string, (keyof Settings)[]> = {
  'Google sign-in': ['GOOGLE_WEB_CLIENT_ID', 'GOOGLE_IOS_CLIENT_ID'],
  'iOS universal links and revoking Apple sign-in': [
    'APPLE_TEAM_ID',
    'APPLE_KEY_ID',
  ],
  'Android app links': ['ANDROID_CERT_FINGERPRINTS'],
  'the map': ['MAPS_KEY_ANDROID', 'MAPS_KEY_IOS'],
};

/** Refuses, naming each setting that is missing or malformed. There are no defaults to fall back on. */
export function readSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const given = Object.fromEntries(
    Object.keys(schema.shape).map((name) => [
      name,
      process.env[`SALUSALO_${name}`]?.trim() || undefined,
    ]),
  );
  const checked = schema.safeParse(given);
  const problems = [
    ...(checked.error?.issues ?? []).map(
      ({ path, message }) => `SALUSALO_${path[0]} ${message}`,
    ),
    ...Object.entries(OPTIONAL_FEATURES)
      .filter(([, names]) => names.some((name) => given[name]))
      .flatMap(([feature, names]) =>
        names
          .filter((name) => !given[name])
          .map((name) => `SALUSALO_${name} is missing, for ${feature}`),
      ),
  ];
  if (checked.success && problems.length === 0) return checked.data;
  return refuse(
    'failed-precondition',
    ['Fix these in .env (see docs/deploy.md):', ...problems].join('\n  '),
  );
}
