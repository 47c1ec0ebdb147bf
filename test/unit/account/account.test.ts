import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  isInAppBrowser,
  signOutWarning,
  wasAwayTooLong,
} from '@/lib/account/device';
import { codeField, emailField } from '@/lib/account/fields';
import { formatPhone, optionalPhoneField } from '@/lib/account/phone';
import { addCode, tryCode } from '@/lib/account/signInCode';
import { displayNameField } from '@/lib/account/user';
import { MINUTE } from '@/lib/time';

const SEEDED = { seed: 8, numRuns: 400 };

const problemWith = (schema, typed) =>
  schema.safeParse(typed).error?.issues[0].message ?? `accepted ${typed}`;

test('a mobile number reads the same however it is written', () => {
  for (const typed of [
    '0917 123 4567',
    '09171234567',
    '917-123-4567',
    '0917–123–4567',
    '(0917) 123.4567',
    '+63 917 123 4567',
    '639171234567',
    '(+63) 917 123 4567',
    '+63 (0) 917 123 4567',
    '0063 917 123 4567',
    'tel:+639171234567',
    '０９１７１２３４５６７',
    '\u202a+63\u00a0917\u00a0123\u00a04567\u202c',
    '\u200e+63 917\u2011123\u20114567\n',
  ])
    assert.equal(optionalPhoneField.parse(typed), '+639171234567', typed);
});

test('a phone number is shown as people write it, and reads back', () => {
  for (const [stored, shown] of [
    ['+639171234567', '0917 123 4567'],
    ['+63281234567', '(02) 8123 4567'],
    ['+14155552671', '+1 415 555 2671'],
  ]) {
    assert.equal(formatPhone(stored), shown);
    assert.equal(optionalPhoneField.parse(shown), stored);
  }
  assert.equal(optionalPhoneField.parse(' \u200b '), null);
});

test('a number that could not be dialled is refused', () => {
  for (const typed of [
    '0917 123 456',
    '0917 123 45678',
    '8123 4567',
    '0917 123 4567 / 0918 123 4567',
    '(02) 8123 4567 ext. 12',
    'call me',
  ])
    assert.match(problemWith(optionalPhoneField, typed), /one full number/);
});

test('an email address reads the same however it is pasted', () => {
  for (const typed of [
    ' Ana.Cruz@Example.COM\n',
    'Ana Cruz <ana.cruz@example.com>',
    'mailto:ana.cruz@example.com',
    '\u200eana.cruz＠example.com\u00a0',
  ])
    assert.equal(emailField.parse(typed), 'ana.cruz@example.com', typed);
});

test('anything but one email address is refused', () => {
  for (const typed of [
    '',
    'ana',
    'ana@example',
    'ana@example.com, ben@example.com',
    'ana@example.com\r\nBcc: ben@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])
    assert.match(problemWith(emailField, typed), /Enter an email address/);
});

test('a code is found in whatever was copied from the email', () => {
  for (const typed of [
    '012345',
    ' 012 345 ',
    '012-345',
    '０１２３４５',
    '012345 is your Salusalo code',
    'Enter 012345 in Salusalo to sign in. It works once, for 10 minutes.',
  ])
    assert.equal(codeField.parse(typed), '012345', typed);
  for (const typed of ['', '12345', '1234567', 'abcdef'])
    assert.match(problemWith(codeField, typed), /all the digits/);
});

test('a name must be one that friends can tell from nobody', () => {
  assert.equal(displayNameField.parse('  Niño  🍜 '), 'Niño 🍜');
  for (const typed of ['\u2060', '\u3164', '...'])
    assert.match(problemWith(displayNameField, typed), /letter|your name/);
  assert.match(problemWith(displayNameField, 'Former Member'), /deleted/);
  assert.match(problemWith(displayNameField, 'a'.repeat(41)), /40/);
});

test('no text makes a field throw or hang', () => {
  const read = (typed) => {
    for (const schema of [emailField, codeField, optionalPhoneField])
      assert.equal(typeof schema.safeParse(typed).success, 'boolean');
  };
  const nearMiss = fc.string({ unit: fc.constantFrom(...'0639+()<>@.- a;') });
  const anything = fc.string({ unit: 'binary' });
  fc.assert(fc.property(fc.oneof(nearMiss, anything), read), SEEDED);
  for (const unit of ['<', '<a', '1 ', 'a.', 'a@', '(+'])
    read(unit.repeat(100_000));
});

test('however a stranger asks and guesses, no short code outlasts 5 guesses, and the owner can get in', () => {
  const step = fc.constantFrom('send', 'guess', 'guess', 'guess', 'wait');
  const steps = fc.array(step, { minLength: 30, maxLength: 80 });
  fc.assert(
    fc.property(steps, (taken) => {
      const mailed = [];
      let codes = [];
      let now = 0;
      const attempt = (typed) => tryCode(codes, now, typed, (text) => text);
      for (const [index, next] of taken.entries()) {
        if (next === 'wait') now += 3 * MINUTE;
        else if (next === 'guess') {
          ({ codes } = attempt('wrong!'));
          for (const mail of mailed) mail.guesses++;
        } else {
          const hash = String(index).padStart(6, '0');
          const sent = addCode(codes, {
            requestId: hash,
            sentAt: now,
            salt: '',
            hash,
            backupHash: hash.padStart(16, '0'),
          });
          ({ codes } = sent);
          if (sent.added) mailed.push({ ...sent.added, hash, guesses: 0 });
          assert.equal(attempt(mailed.at(-1).backupHash).problem, null);
        }
        for (const { hash, guesses } of mailed)
          if (guesses >= 5) assert.ok(attempt(hash).problem);
      }
    }),
    SEEDED,
  );
});

test('the lock falls at 5 minutes away, or if the clock was turned back', () => {
  assert.equal(wasAwayTooLong(MINUTE, 6 * MINUTE - 1), false);
  assert.equal(wasAwayTooLong(MINUTE, 6 * MINUTE), true);
  assert.equal(wasAwayTooLong(MINUTE, 0), true);
});

test('signing out asks first only when something would be lost', () => {
  const token = { fields: { pushTokens: { a: 'abc' } } };
  const rsvp = { fields: { status: 'yes' } };
  const calm = { queued: [token], online: true, getsPush: true };
  assert.equal(signOutWarning(calm), null);
  assert.match(
    signOutWarning({ ...calm, queued: [token, rsvp, rsvp] }),
    /2 changes/,
  );
  assert.match(signOutWarning({ ...calm, online: false }), /notifications/);
  assert.equal(
    signOutWarning({ ...calm, online: false, getsPush: false }),
    null,
  );
});

test('a chat app’s browser is told from a real one', () => {
  const iPhone =
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko)';
  const android = (marks) =>
    `Mozilla/5.0 (Linux; Android 14; SM-A155F${marks}) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/130.0.0.0 Mobile Safari/537.36`;
  for (const [userAgent, inApp] of [
    [`${iPhone} Version/18.1 Mobile/15E148 Safari/604.1`, false],
    [`${iPhone} CriOS/130.0 Mobile/15E148 Safari/604.1`, false],
    [android(''), false],
    [`${iPhone} Mobile/15E148`, true],
    [`${iPhone} Mobile/22B83 Safari/604.1 [FBAN/MessengerForiOS]`, true],
    [android('; wv'), true],
    [`${android('')} [FB_IAB/Orca-Android;FBAV/480.0]`, true],
  ])
    assert.equal(isInAppBrowser(userAgent), inApp, userAgent);
});
