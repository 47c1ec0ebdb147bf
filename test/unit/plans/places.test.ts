import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { openingWeekOf } from '@/functions/places/openingWeek';
import { ownPlaceFields } from '@/lib/plans/ownPlace';
import { isClosedAt } from '@/lib/places/hours';
import { readLink, wayTo } from '@/lib/plans/place';
import { pastPlacesIn } from '@/lib/plans/proposals';
import { fromManila } from '@/lib/time';

const SHORT = 'https://maps.app.goo.gl/Ab12?g_st=ic';
const LONG =
  'https://www.google.com/maps/place/Caf%C3%A9+Juanita+%26+Co,+Pasig/@14.57,121.05,17z';

function read(typed) {
  const { data, error } = ownPlaceFields.safeParse(typed);
  return error
    ? `${error.issues[0].path}: ${error.issues[0].message}`
    : [data.name, data.address, data.link].filter(Boolean).join(' | ');
}

const NO_NAME = 'name: Enter the name of the place.';
const NOT_WEB = 'link: Paste a web link, one that starts with http or https.';

for (const [typed, expected] of [
  [{ name: SHORT }, NO_NAME],
  [{ name: 'maps.app.goo.gl/Ab12' }, NO_NAME],
  [{ name: 'https://www.google.com/maps/place/14.55,121.02' }, NO_NAME],
  [{ name: LONG }, `Café Juanita & Co | ${LONG}`],
  [{ name: `Manam\n${SHORT}` }, `Manam | ${SHORT}`],
  [{ name: `Manam (${SHORT})` }, `Manam | ${SHORT}`],
  [{ name: `${SHORT} - Manam` }, `Manam | ${SHORT}`],
  [
    { name: 'Tita’s', address: `12 Mabini St, ${SHORT}` },
    `Tita’s | 12 Mabini St | ${SHORT}`,
  ],
  [{ name: 'Tita’s', link: `Here po: ${SHORT}.` }, `Tita’s | ${SHORT}`],
  [{ name: 'Mesa', link: ' Mesa.ph ' }, 'Mesa | https://mesa.ph/'],
  [{ name: 'Mesa', link: 'HTTP://MESA.PH/Menu' }, 'Mesa | http://mesa.ph/Menu'],
  [
    { name: 'Cafe.ph', address: '2/F Bldg.A/B, G/F' },
    'Cafe.ph | 2/F Bldg.A/B, G/F',
  ],
  [{ name: 'X', link: 'javascript:alert(1)' }, NOT_WEB],
  [{ name: 'X', link: 'intent://scan#Intent;end' }, NOT_WEB],
  [{ name: 'X', link: 'ask Ben' }, NOT_WEB],
  [{ name: 'x'.repeat(61) }, 'name: Use at most 60 characters.'],
  [
    { name: 'X', link: 'a.'.repeat(1001) },
    'link: Use at most 2000 characters.',
  ],
])
  test(`typed as ${JSON.stringify(typed).slice(0, 80)}`, () =>
    assert.equal(read(typed), expected));

test('whatever is pasted, no name holds a link, links are web links, and the server reads what the phone did', () => {
  const text = fc.string({
    unit: fc.constantFrom(
      SHORT,
      'javascript:',
      'www.',
      'http://',
      'a.ph',
      'Mesa',
      ...' \n/@().-\u200B',
    ),
    maxLength: 6,
  });
  fc.assert(
    fc.property(
      text,
      text,
      fc.oneof(fc.constant(''), text),
      (name, address, link) => {
        const { data } = ownPlaceFields.safeParse({ name, address, link });
        if (!data) return;
        assert.doesNotMatch(data.name, /https?:\/\/\S/);
        assert.match(data.link ?? 'http://', /^https?:\/\//);
        assert.deepEqual(ownPlaceFields.parse(data), data);
      },
    ),
    { seed: 4, numRuns: 2000 },
  );
});

test('a link is shown by the host that it leads to', () => {
  assert.deepEqual(
    [
      'https://maps.google.com@other.example/x',
      'https://www.fаcebook.com/', // With a Cyrillic а.
      'tel:911',
    ].map((link) => readLink(link)?.host),
    ['other.example', 'xn--fcebook-2fg.com', undefined],
  );
});

test('directions use the most exact thing that was given', () => {
  const landmark = { name: 'SM Megamall', lat: 14.58, lng: 121.06 };
  const [address, link] = ['12 Mabini St', 'https://mesa.ph/'];
  const way = (own) =>
    Object.values(wayTo({ name: 'Tita’s', listing: null, own }) ?? {}).join(
      ' ',
    );
  assert.deepEqual(
    [
      { address: '14.5547, 121.0244', link: SHORT },
      { address, landmark, link: SHORT },
      { address: '3/F Atrium', landmark, link },
      { address, link, home: true },
      { link },
      undefined,
      { home: true },
    ].map(way),
    [
      'pin 14.5547 121.0244',
      `link ${SHORT} maps.app.goo.gl`,
      'pin 14.58 121.06',
      'address 12 Mabini St',
      'link https://mesa.ph/ mesa.ph',
      'name',
      '',
    ],
  );
});

// 7 February 2027 is a Sunday.
for (const [hours, open, closed] of [
  [
    'Mo-Sa 10:00-21:00, Su off',
    ['06T19:00', '08T10:00'],
    ['07T12:00', '06T21:00'],
  ],
  [
    'Tu-Su 11:00-14:00,18:00-02:00',
    ['07T13:59', '08T01:00'],
    ['07T15:00', '08T19:00'],
  ],
  ['Mo-Fr 07:00-22:00; PH 07:00-24:00', ['05T19:00'], ['07T12:00']],
  ['Mo-Sa 10:00-21:00; Su,PH off', ['06T19:00'], ['07T12:00']],
  ['24/7', ['07T23:59', '08T00:00'], []],
  ['Nov-Mar Su 10:00-21:00', ['07T12:00'], []],
  ['ask the guard', ['07T12:00'], []],
  [null, ['07T03:00'], []],
])
  test(`a place listed as "${hours}" is said to be closed only when that is sure`, async () => {
    process.env.TZ = 'America/Los_Angeles';
    const week = await openingWeekOf(hours);
    assert.deepEqual(
      [...open, ...closed].filter((time) =>
        isClosedAt(week, fromManila(`2027-02-${time}`)),
      ),
      closed,
    );
  });

test('past places are where the group went, latest first, then where it thought of going', () => {
  const planOf = (createdAt, names, went) => {
    const restaurants = names.map((name) => ({ name, listing: null }));
    return {
      createdAt,
      restaurants,
      decision: went ? { restaurant: restaurants.at(-1) } : null,
    };
  };
  assert.deepEqual(
    pastPlacesIn([
      planOf(1, ['Mesa', 'Manam'], true),
      planOf(3, ['Sarsa', 'manam'], false),
      planOf(2, ['Lola’s'], true),
    ]).map(({ name }) => name),
    ['Lola’s', 'Manam', 'Sarsa', 'Mesa'],
  );
});
