import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { computeDestinationPoint } from 'geolib';
import { DIETS } from '@/lib/places/diets';
import { checkInProblem } from '@/lib/reviews/checkIn';
import { findFoulWord, publicName } from '@/lib/reviews/language';
import { opinionFields } from '@/lib/reviews/review';
import { NO_REVIEWS, countReview } from '@/lib/reviews/summary';
import { fromManila, HOUR, MINUTE } from '@/lib/time';
import { opinionOf } from '../../support/reviews';

const outing = {
  place: { lat: 14.5579, lng: 121.0252 },
  startsAt: fromManila('2027-02-13T19:00'),
};

function checkIn(metres, sinceStart, bearing = 90) {
  const { latitude, longitude } = computeDestinationPoint(
    outing.place,
    metres,
    bearing,
  );
  return checkInProblem(
    outing,
    { lat: latitude, lng: longitude },
    outing.startsAt + sinceStart,
  );
}

test('check-in counts up to 200 m, in any direction', () => {
  for (const bearing of [0, 90, 225]) {
    assert.equal(checkIn(200, 0, bearing), null);
    assert.match(checkIn(201, 0, bearing), /201 m from the restaurant/);
  }
  assert.match(checkIn(5400, 0), /5\.4 km/);
});

test('check-in runs from 30 minutes before to 3 hours after', () => {
  assert.equal(
    checkIn(0, -30 * MINUTE - 1),
    'Check-in opens Sat 13 Feb, 6:30 pm.',
  );
  assert.equal(checkIn(0, -30 * MINUTE), null);
  assert.equal(checkIn(0, 3 * HOUR), null);
  assert.match(checkIn(0, 3 * HOUR + 1), /closed/);
});

test('counting reviews in and out leaves exactly the sums of the rest', () => {
  const stars = fc.integer({ min: 1, max: 5 });
  const opinions = fc.array(
    fc.record({
      food: stars,
      ambience: stars,
      service: stars,
      diets: fc.subarray([...DIETS]),
    }),
  );
  const count = (from, list, sign) =>
    list.reduce((summary, each) => countReview(summary, each, sign), from);
  fc.assert(
    fc.property(opinions, opinions, (kept, deleted) =>
      assert.deepEqual(
        count(count(NO_REVIEWS, [...deleted, ...kept], 1), deleted, -1),
        count(NO_REVIEWS, kept, 1),
      ),
    ),
    { seed: 7 },
  );
});

const opinion = (fields) => opinionFields.safeParse(opinionOf(fields));

test('text keeps its paragraphs, and is measured in characters', () => {
  assert.equal(
    opinion({ text: ' Sarap! \r\n\r\n\r\n\u202EBalik\u001B kami. ' }).data.text,
    'Sarap!\n\nBalik kami.',
  );
  assert.ok(opinion({ text: '🍜'.repeat(1000) }).success);
  assert.match(
    opinion({ text: 'a'.repeat(1001) }).error.message,
    /at most 1000/,
  );
  assert.deepEqual(opinion({ diets: ['halal', 'halal'] }).data.diets, [
    'halal',
  ]);
});

test('dishes, places, prices and everyday Filipino raise no alarm', () => {
  const innocent =
    'puto, puto bumbong, putahe, mga putahe, puttanesca, putanesca, shiitake, shitake, putok batok, cumin, cumulative, cocktail, cockles, rapeseed, grapes, assorted, Assam laksa, sea bass, artisanal, panalo, nanalo, kanal, banal, abo, Negros, negroni, arroz negro, pissaladière, fagioli, egg fu yung, Fukien, Fukuoka ramen, leche flan, tanigue, tanging ina, gagawin, magbago, burrata, buratta, burata, tita, titas, titik, suso, kikiam, petit fours, prickly pear, to prick the yolk, scat singing, an orgy of lechon, penne, Sussex, Scunthorpe, Dickens, food porn, café cum bar, sex on the beach, ₱455, P455, 4.55, table A55, 8008, as soon as, kupas, ulo-ulo, pakwan, paksiw, kinilaw, tartare, Tarantino, spotted, shish kebab, Phuket, pho, tittle, arsenal';
  assert.deepEqual(
    innocent.split(', ').filter((words) => findFoulWord(`We had ${words}.`)),
    [],
  );
});

test('an oath is found as it was typed, in English or Filipino', () => {
  const foul =
    'fuck, FUCKING, motherfucker, f*ck, fuuuuckkk, sh1t, shitty, bullshit, asshole, a$$holes, bitches, retarded, faggot, putangina, putang ina, Putang-ina, putanginamo, tangina, tang1na, tanginang, amputa, puta, putaaa, gago, g4go, gagong, ulol, tarantado, punyeta, pakyu, napakakupal';
  for (const word of foul.split(', '))
    assert.equal(findFoulWord(`Ang sabi ko, ${word}, ang tagal.`), word);
  for (const text of ['Gago!', 'puta!!!', '(shit)', 'You ass!'])
    assert.ok(findFoulWord(text), text);
  assert.equal(publicName('Gago 123'), 'A diner');
  for (const name of ['Ana Assuncion', 'Analyn', 'Tito Gagui'])
    assert.equal(publicName(name), name);
});

test('the filter never throws, and names only what the text holds', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('gago', 'sh1t', ' ', '\n', '𝐟𝐮𝐜𝐤', 'a'.repeat(200)),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join('');
      assert.ok(text.includes(findFoulWord(text) ?? ''));
    }),
    { seed: 7, numRuns: 500 },
  );
});
