import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { z } from 'zod/v3';
import { refuse } from '../lib/refusal';

const text = () => z.string({ required_error: 'is missing' });

const SHA_256 = /^[\dA-F]{2}(:[\dA-F]{2}){31}$/;

/** What an operator sets in `.env`, each name after `SALUSALO_`. */
const schema = z.object({
  PROJECT_ID: text(),
  FIREBASE_API_KEY: text(),
  PUBLIC_URL: text()
    .toLowerCase()
    .regex(/^https:\/\/[\w.-]+\/?$/, 'must be an https:// address with no path')
    .transform((url) => url.replace(/\/$/, '')),
  CONTACT_EMAIL: text().email('must be an email address'),
  // iOS allows no underscore, and Android no hyphen.
  APP_ID: text().regex(
    /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
    'must be letters, digits and dots, like com.example.salusalo',
  ),
  GOOGLE_WEB_CLIENT_ID: text().optional(),
  GOOGLE_IOS_CLIENT_ID: text().optional(),
  APPLE_TEAM_ID: text().optional(),
  APPLE_KEY_ID: text().optional(),
  ANDROID_CERT_FINGERPRINTS: text()
    .toUpperCase()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (list) => list.every((each) => SHA_256.test(each)),
      'must be SHA-256 fingerprints (32 pairs, like AB:CD:…), not SHA-1',
    )
    .transform((list) => list.join(','))
    .optional(),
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

/** The settings as given, unchecked. The environment wins over `.env`. */
export function readRawSettings(): Partial<Settings> {
  // Node 20's own parser loses the setting after a byte-order mark or a line of spaces.
  const file = existsSync('.env') ? parse(readFileSync('.env')) : {};
  const env = { ...file, ...process.env };
  return Object.fromEntries(
    Object.keys(schema.shape).map((name) => [
      name,
      env[`SALUSALO_${name}`]?.trim() || undefined,
    ]),
  );
}

/** Refuses, naming each setting that is missing or malformed. There are no defaults to fall back on. */
export function readSettings(): Settings {
  const given = readRawSettings();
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
    [
      'Fix these in .env, saved as UTF-8 (see docs/deploy.md):',
      ...problems,
    ].join('\n  '),
  );
}
