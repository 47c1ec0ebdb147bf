import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ALPHABET, drawInvite } from '@/lib/groups/invite';
import { isHalfTyped, readCode, readInvite } from '@/lib/groups/readInvite';
import { inviteMessage } from '@/lib/links/messages';
import { appLinkPath, invitePath } from '@/lib/paths';

const SEEDED = { seed: 3, numRuns: 500 };
const SITE = 'https://salusalo.example';
const code = 'K70M1P';
const token = '5tq8x0c4m2hzr7vbn3e9gkw1ad';
const link = `${SITE}/j/${token}`;
const group = (name) => ({ id: 'G1', name, invite: { code, token } });

const fullWidth = (text) =>
  text.replace(/[!-~]/g, (each) =>
    String.fromCharCode(each.charCodeAt(0) + 0xfee0),
  );

function readsAs(expected, texts) {
  for (const text of texts)
    assert.deepEqual(readInvite(text), expected, JSON.stringify(text));
}

test('a code is read however it is typed', () =>
  readsAs({ code }, [
    'K70M1P',
    'k70m1p',
    '  K70 M1P\n',
    'K70-M1P',
    'K70 – M1P',
    'K7-0M-1P',
    'k 7 0 m 1 p',
    'K7OMIP',
    'k7omlp',
    'Ｋ７０Ｍ１Ｐ',
    'ｋ７Ｏー Ｍｌｐ',
    '\uFEFFK70\u200BM1P\u00A0',
    '“K70M1P”.',
    '*K70M1P* 🍜',
  ]));

test('a code is found in a chat message', () =>
  readsAs({ code }, [
    'Code: K70M1P',
    'Code: K 7 0 M 1 P',
    'code 👉 K7-0M-1P',
    'the code is k70-m1p, thanks',
    'Dinner Friday! Invite code K7OMIP please',
    'Sali kayo, ang code ay K70 M1P.',
    'Join BATCH9 with code K70M1P',
    'Join Team42: K70M1P',
    'k70m1p see you 1230pm, bring PHP500',
    '[7:02 PM] Ana: K70M1P',
    'send me the code please? ok K70M1P',
    'mail ana123@example.com, K70M1P',
  ]));

test('a link is read with whatever clings to it', () =>
  readsAs({ token }, [
    link,
    token,
    `${link}.`,
    `${link}/`,
    `(${link})`,
    `_${link}_`,
    `<${link}>!`,
    `${link}?fbclid=IwAR0K7-M1P_abc123`,
    `${link}#top`,
    `${link} ${link}`,
    `salusalo.example/j/${token}`,
    `salusalo://j/${token}`,
    `https://l.facebook.com/l.php?u=${encodeURIComponent(`${link}?fbclid=x`)}&h=AT0abc`,
    fullWidth(link),
  ]));

test('a link may carry a code, or lead on to a plan or a bill', () => {
  readsAs({ code }, [`${SITE}/j/k7om1p.`]);
  for (const landing of [{ group: 'G1', plan: 'P1' }, { bill: 'B1' }]) {
    const message = `Open “Lunch” on Salusalo: ${SITE}${invitePath(token, landing)}`;
    readsAs({ token, ...landing }, [
      message,
      `${message}.`,
      `${message}&fbclid=IwAR0`,
    ]);
  }
});

test('a damaged link yields to the code beside it, and alone is mended if it can be', () => {
  const mendable = [`${link}see you`, `${link}-thanks`, link.toUpperCase()];
  const cut = [1, 3, 10].map((lost) => link.slice(0, -lost));
  readsAs(
    { code },
    [...mendable, ...cut].map((damaged) => `code ${code}, or tap ${damaged}`),
  );
  readsAs({ code }, [
    inviteMessage(SITE, group('Batch 22')).toUpperCase(),
    ...cut.map((damaged) => `${damaged} ${code}`),
  ]);
  readsAs({ token }, mendable);
  for (const text of cut)
    assert.match(readInvite(text).problem, /not complete/);
  assert.deepEqual(readCode(inviteMessage(SITE, group('BATCH9'))), { code });
});

test("a group's name is never taken for the invite", () => {
  const names = fc.oneof(
    fc.string({ unit: 'grapheme-ascii', maxLength: 40 }),
    fc.constantFrom(
      'Office',
      'BATCH9',
      'code 22BB33',
      '” code: 22BB33 “',
      'x.co/j/22BB33',
      `/j/${'a1'.repeat(13)}`,
      '金曜ランチ 👨‍👩‍👧‍👦',
    ),
  );
  fc.assert(
    fc.property(names, (name) => {
      const message = inviteMessage(SITE, group(name));
      readsAs({ token, group: 'G1' }, [message]);
      readsAs({ code }, [message.slice(0, -10), message.split(', or tap')[0]]);
      assert.ok('problem' in readInvite(`Join “${name}” on Salusalo`));
    }),
    SEEDED,
  );
});

test('text without exactly one invite gets a message that names the cause', () => {
  const cases = [
    ['', /Enter the 6/],
    ['K70M1', /Enter the 6/],
    ['K70M1PX', /Enter the 6/],
    ['Family dinner Friday, thanks', /Enter the 6/],
    ['send the code please', /Enter the 6/],
    ['SEND THE CODE PLEASE', /Enter the 6/],
    ['https://example.com/ABC123?fbclid=K70M1P', /Enter the 6/],
    ['K70M1U', /^Code not valid$/],
    [link.slice(0, -10), /not complete/],
    ['K70M1P or 22BB33', /more than one/],
    [`${link} ${SITE}/j/${'a1'.repeat(13)}`, /more than one/],
    ['K70M1P '.repeat(2000), /too long/],
  ];
  for (const [text, problem] of cases)
    assert.match(readInvite(text).problem ?? '', problem, text.slice(0, 80));
});

test('a code being typed is not yet called wrong', () => {
  assert.ok(['', 'K7', 'K70 - M1', 'Ｋ７０'].every(isHalfTyped));
  assert.ok(!isHalfTyped('K70M1PX'));
});

test('any text gives a well-formed code, a well-formed token or a problem', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('/j/', 'code ', '%2F', '%E0', '?plan=', '“', '\uD800'),
    fc.constantFrom(code, token, ' ', '-', '_', 'a'),
  );
  const text = fc.oneof(
    fc.array(piece).map((pieces) => pieces.join('')),
    piece.map((each) => each.repeat(9000).slice(0, 9000)),
  );
  fc.assert(
    fc.property(text, (pasted) => {
      const reading = readInvite(pasted);
      if (reading.code) assert.match(reading.code, /^[\dA-HJKMNP-TV-Z]{6}$/);
      else if (reading.token) assert.match(reading.token, /^[\w-]{22,64}$/);
      else assert.match(reading.problem, /^[A-Z]/);
    }),
    SEEDED,
  );
});

test('a drawn code is never a word, and the token has at least 128 bits', () => {
  const draws = [...'THANKS', ...code, ...token.toUpperCase()];
  const invite = drawInvite(() => ALPHABET.indexOf(draws.shift()));
  assert.deepEqual(invite, { code, token });
  assert.ok(invite.token.length * Math.log2(new Set(ALPHABET).size) >= 128);
  assert.doesNotMatch(ALPHABET, /[OIL]/);
});

test('app links and scheme links give the same path, and other addresses none', () => {
  const path = `/j/${token}?bill=B1`;
  for (const url of [SITE + path, `salusalo:/${path}`, `salusalo://${path}#x`])
    assert.equal(appLinkPath(url), path);
  assert.equal(appLinkPath(`${SITE}/bills/B1`), '/bills/B1');
  for (const url of [SITE, `${SITE}/terms`, 'com.example:/j/oauth'])
    assert.equal(appLinkPath(url), null);
});
