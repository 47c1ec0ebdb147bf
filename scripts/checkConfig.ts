import { OPTIONAL_FEATURES, readSettings } from './settings';
import { exitOnFailure } from './exitOnFailure';

async function checkConfig() {
  const settings = readSettings();
  console.log(
    `Ready to build for ${settings.PROJECT_ID} at ${settings.PUBLIC_URL}.`,
  );
  for (const [feature, names] of Object.entries(OPTIONAL_FEATURES)) {
    if (names.every((name) => settings[name])) continue;
    console.log(
      `Off: ${feature}. Before a store build, set ${names.map((name) => `SALUSALO_${name}`).join(' and ')}.`,
    );
  }
  const secrets = settings.APPLE_KEY_ID
    ? 'secrets SMTP_URL and APPLE_PRIVATE_KEY'
    : 'secret SMTP_URL';
  console.log(`The project also needs the ${secrets}.`);
}

checkConfig().catch(exitOnFailure);
