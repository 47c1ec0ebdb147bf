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
