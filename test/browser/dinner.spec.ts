import { drawReceipt } from '../support/receipts';
import { haveDinner } from './dinner';
import { expect, test } from './phones';

test('one dinner, from sign-in to settled', async ({ openPhone }) => {
  const photo = await drawReceipt({
    items: [
      { label: 'Sisig', qty: 1, total: 380_00 },
      { label: 'Sinigang', qty: 1, total: 520_00 },
      { label: 'Halo-halo', qty: 1, total: 200_00 },
    ],
    serviceCharge: 110_00,
  });
  for (const page of await haveDinner(
    openPhone,
    ['Ana', 'Ben', 'Cai'],
    photo,
  )) {
    await expect(page.getByTestId(/^share-/)).toHaveText([
      /Ana.*₱418\.00/,
      /Ben.*₱572\.00/,
      /Cai.*₱220\.00/,
    ]);
  }
});
