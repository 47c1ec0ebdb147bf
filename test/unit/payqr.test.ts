import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { trial } from '@/dev/try/kinds/payqr';
import { findPayload } from '@/functions/payqr/findPayload';
import { readPayload, withAmount } from '@/lib/payqr/payload';
import {
  ANAS_CODE,
  ANAS_CODE_FOR_589_27,
  drawWalletScreen,
} from '../support/payqr';
import { drawPlate } from '../support/pictures';

const SEEDED = { seed: 13, numRuns: 300 };

/** CRC-16/CCITT-FALSE from its definition, to hold the product's against. */
function sealed(body) {
  let crc = 0xffff;
  for (const byte of Buffer.from(`${body}6304`)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++)
      crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return `${body}6304${crc.toString(16).toUpperCase().padStart(4, '0')}`;
}

const changed = (code, from, to) => sealed(code.slice(0, -8).replace(from, to));

test('the amount goes in after the currency, and nothing else changes', () => {
  assert.equal(changed(ANAS_CODE, '', ''), ANAS_CODE);
  for (const [from, to] of [
    ['', ''],
    ['5905ANA R', '5904PEÑA'],
    ['5905ANA R', '5905PEÑA'],
    ['5905ANA R', '5912AN** 6304 R.'],
    ['6005Pasig', '6005Pasig6104160062070503***8802ab'],
  ])
    assert.deepEqual(withAmount(changed(ANAS_CODE, from, to), 589_27), {
      payload: changed(ANAS_CODE_FOR_589_27, from, to),
    });
  const unmarked = changed(ANAS_CODE, '010211', '');
  assert.equal(withAmount(unmarked, 589_27).payload, ANAS_CODE_FOR_589_27);
});

test('any amount is written to the centavo, in place of one that was there', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9_999_999_999_99 }), (amount) => {
      const { payload } = withAmount(ANAS_CODE_FOR_589_27, amount);
      const figure = String(amount).padStart(3, '0').replace(/..$/, '.$&');
      const field = `54${String(figure.length).padStart(2, '0')}${figure}`;
      assert.equal(payload, changed(ANAS_CODE_FOR_589_27, '5406589.27', field));
    }),
    SEEDED,
  );
});

test('what is not fully understood is never rewritten', () => {
  for (const [code, problem] of [
    ['', /not a QR Ph/],
    ['https://pay.example/ana', /not a QR Ph/],
    [`${ANAS_CODE}0`, /not a QR Ph/],
    [ANAS_CODE.replace('ANA', 'EVE'), /checksum/],
    [changed(ANAS_CODE, '5303608', '5303764'), /not for pesos/],
    [changed(ANAS_CODE, '5303608', '53036085303840'), /not a QR Ph/],
    [changed(ANAS_CODE, '5905', '5907'), /not a QR Ph/],
    [changed(ANAS_CODE, /2764.{64}/, ''), /no account/],
  ])
    assert.match(withAmount(code, 100).problem, problem, code);
  for (const amount of [0, -1, 1.5, NaN, 10_000_000_000_00])
    assert.match(withAmount(ANAS_CODE, amount).problem, /amount/);

  const place = fc.nat(ANAS_CODE.length - 1);
  fc.assert(
    fc.property(place, fc.constantFrom('', '7', '00', 'ñ'), (at, typo) => {
      const code = ANAS_CODE.slice(0, at) + typo + ANAS_CODE.slice(at + 1);
      return code === ANAS_CODE || 'problem' in readPayload(code);
    }),
    SEEDED,
  );
});

for (const look of [
  { logo: true },
  { dark: true, logo: true },
  { side: 140 },
  { side: 190, dark: true, logo: true },
  { turn: 17, logo: true },
]) {
  test(`the code is found in a whole screenshot: ${JSON.stringify(look)}`, async () => {
    const payload = changed(ANAS_CODE, '5905ANA R', '5904PEÑA');
    const screenshot = await drawWalletScreen([payload], look);
    assert.deepEqual(await findPayload(screenshot), { payload });
  });
}

test('an advert’s code is passed over; two accounts, another encoding and no code are not guessed at', async () => {
  const read = async (...codes) => findPayload(await drawWalletScreen(codes));
  const penas = changed(ANAS_CODE, '5905ANA R', '5904PEÑA');
  assert.equal(
    (await read('https://ad.example', ANAS_CODE)).payload,
    ANAS_CODE,
  );
  assert.match((await read(penas, ANAS_CODE)).problem, /more than one/);
  assert.match(
    (await read(Buffer.from(penas, 'latin1'))).problem,
    /not a QR Ph/,
  );
  assert.match((await findPayload(await drawPlate())).problem, /no QR code/);
  const sliver = sharp(await drawPlate()).resize(1, 60_000, { fit: 'fill' });
  assert.match(
    (await findPayload(await sliver.toBuffer())).problem,
    /no QR code/,
  );
});

test('try payqr answers once for each code', async () => {
  const lines = [];
  for await (const line of trial(['58927', ANAS_CODE, 'package.json', 'hello']))
    lines.push(line);
  assert.deepEqual(lines[0], { payload: ANAS_CODE_FOR_589_27 });
  assert.match(lines[1].problem, /not a JPEG, PNG or WebP/);
  assert.match(lines[2].problem, /not a QR Ph/);
});
