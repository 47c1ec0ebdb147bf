import { expect, field, mailsTo, tap } from './phones';

export const newAddress = () => `${crypto.randomUUID()}@example.com`;

export async function askForCode(page, email) {
  // A notice may be mailed to the same person at any moment.
  const codeMails = async () =>
    (await mailsTo(email)).filter(({ subject }) =>
      /Salusalo (backup )?code$/.test(subject),
    );
  const earlier = (await codeMails()).length;
  await field(page, 'Email').fill(email);
  await tap(page, 'Email me a code');
  await expect
    .poll(async () => (await codeMails()).length)
    .toBeGreaterThan(earlier);
  return (await codeMails()).at(-1).text.match(/\d{6}/)[0];
}

export const enterCode = (page, code) => field(page, '6-digit code').fill(code);

export async function enterName(page, name) {
  await field(page, 'Your name').fill(name);
  await tap(page, 'Continue');
}

/** A brand-new person, through the real screens. */
export async function signUp(page, name, email = newAddress()) {
  await enterCode(page, await askForCode(page, email));
  await enterName(page, name);
}
