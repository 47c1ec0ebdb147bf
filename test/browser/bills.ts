import { billPath } from '@/lib/paths';
import { createActors } from '../support/actors';
import { setUpBill } from '../support/bills';
import { setUpGroup } from '../support/groups';
import { expect, field, tap } from './phones';

/** A group whose first member runs a bill with everyone on it, unless `bill` says otherwise. */
export async function setUpTable(server, names, bill) {
  const people = await createActors(server, ...names);
  const { groupId } = await setUpGroup(server, people);
  if (!bill) return { people, groupId };
  const dinerIds = people.map(({ uid }) => uid);
  const { billId } = await setUpBill(server, people[0], groupId, {
    mode: 'itemized',
    dinerIds,
    ...bill(...dinerIds),
  });
  return { people, groupId, billId, path: billPath(billId) };
}

export const sheet = (page) => page.getByRole('dialog').last();

export const line = (page, label) =>
  page.getByRole('checkbox', { name: new RegExp(`^${label}, ₱`) });

export async function claim(page, ...labels) {
  for (const label of labels) await line(page, label).click();
}

export const tick = (page, group, name) =>
  page
    .getByRole('group', { name: group })
    .getByRole('checkbox', { name, exact: true })
    .click();

export const choose = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();

export const runningTotal = (page) => page.getByTestId('running-total');

/** Works the open "Add a line" sheet. Each line is `[label, price, quantity?]`. */
export async function typeLines(page, ...lines) {
  for (const [label, price, qty = '1'] of lines) {
    await field(page, 'Item').fill(label);
    await field(page, 'Quantity').fill(qty);
    await field(page, 'Price').fill(price);
    await tap(page, 'Add another');
    await expect(field(page, 'Item')).toHaveValue('');
  }
  await tap(page, 'Done');
}

export async function typeCharge(page, name, typed) {
  await tap(page, new RegExp(`^${name}`));
  await field(page, 'Amount').fill(typed);
  await tap(page, 'Done');
}

/** Opens a diner's row in "At the table", and ticks these. `paidBy` is whoever pays for them. */
export async function markDiner(page, name, options, paidBy) {
  await tap(sheet(page), new RegExp(`^${name} `));
  for (const option of options) await tick(page, `${name}’s share`, option);
  if (!paidBy) return;
  await tick(page, `${name}’s share`, 'Someone else pays');
  await choose(sheet(page), paidBy);
}

/** Taps a button that opens the camera, and gives it this photo. */
export async function photograph(page, name, buffer) {
  const camera = page.waitForEvent('filechooser');
  await tap(page, name);
  await (
    await camera
  ).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
}

export const WHILE_READING = { timeout: 90_000 };

/** Gives a function that says how many taps there have been since. */
export async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    // Playwright stops at the window a press that would miss, and presses again.
    document.addEventListener('pointerdown', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

/** The lines of which all can be seen, with nothing over them. */
export const linesInView = (page) =>
  line(page, '.*').evaluateAll(
    (rows) =>
      rows.filter((row) => {
        const { left, top, bottom } = row.getBoundingClientRect();
        return [top + 2, bottom - 2].every((y) =>
          row.contains(document.elementFromPoint(left + 20, y)),
        );
      }).length,
  );

export async function confirmShares(page) {
  await tap(page, 'Finalize');
  await tap(page, 'Confirm shares');
}

/** The final shares, in the order of `people`. */
export async function seesShares(page, people, amounts) {
  for (const [index, amount] of amounts.entries())
    await expect(page.getByTestId(`share-${people[index].uid}`)).toContainText(
      amount,
    );
}
