import { askEmulator } from '@/dev/stack/emulators';
import { firestoreUrl } from '@/dev/stack/place';
import { senderFor } from './actors';
import { finalize, setUpBill } from './bills';
import { setUpGroup } from './groups';

export const codeIn = (mail) => mail.text.match(/\d{6}/)[0];

export const backupCodeIn = (mail) => mail.text.match(/\d{4}( \d{4}){3}/)[0];

/** A stranger asks for all of an address's codes, and spends all their tries. */
export async function lockOut(server, email) {
  const send = senderFor(server, null);
  for (let count = 0; count < 5; count++)
    await send('sendSignInCode', { email });
  for (let count = 0; count < 5; count++)
    await send('checkSignInCode', { email, code: '000000' }).catch(() => {});
}

export const otherThan = (code) =>
  String((Number(code) + 1) % 1_000_000).padStart(6, '0');

/** A test server's whole database by path. A query that names no collection reads them all. */
export async function everyDocument({ projectId }) {
  const root = `projects/${projectId}/databases/(default)/documents`;
  const found = await askEmulator(
    'POST',
    `${firestoreUrl}/v1/${root}:runQuery`,
    {
      structuredQuery: { from: [{ allDescendants: true }] },
    },
  );
  return Object.fromEntries(
    JSON.parse(found)
      .flatMap(({ document }) => document ?? [])
      .map(({ name, fields }) => [name.slice(root.length + 1), fields]),
  );
}

/** A group with a final bill of ₱1,800.00, split equally, which its first member paid. */
export async function setUpDinner(server, diners) {
  const [payer] = diners;
  const { groupId } = await setUpGroup(server, diners);
  const { billId } = await setUpBill(server, payer, groupId, {
    mode: 'equal',
    total: 1800_00,
    dinerIds: diners.map(({ uid }) => uid),
  });
  await finalize(server, payer, billId);
  return { groupId, billId };
}
