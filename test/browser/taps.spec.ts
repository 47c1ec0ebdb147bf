import { groupDoc } from '@/lib/groups/refs';
import { billPath, groupPath, planPath } from '@/lib/paths';
import { createActors } from '../support/actors';
import { setUpGroup } from '../support/groups';
import { setUpFinalBill, takeStep } from '../support/ledger';
import { setUpOuting } from '../support/plans';
import { setUpTable, typeLines } from './bills';
import { button, expect, holdUndo, sees, tap, test } from './phones';

/**
 * Taps one spot several times, 200 ms apart, whatever is there. The page's own
 * timers keep the gaps, so a busy machine cannot stretch them past the shield's.
 */
async function drum(control, times, across = 0.5) {
  await control.click({ trial: true });
  await control.evaluate(
    async (element, { times, across }) => {
      const { left, top, width, height } = element.getBoundingClientRect();
      const [clientX, clientY] = [left + width * across, top + height / 2];
      for (let count = 0; count < times; count++) {
        const gap = new Promise((resolve) => setTimeout(resolve, 200));
        document
          .elementFromPoint(clientX, clientY)
          .dispatchEvent(
            new MouseEvent('click', { bubbles: true, clientX, clientY }),
          );
        await gap;
      }
    },
    { times, across },
  );
}

test('what comes under a thumb does not take its next tap, and what stays there does', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId } = await setUpGroup(server, [ana, ben]);
  const { key } = await setUpOuting(server, ana, groupId);
  const page = await openPhone(ana, planPath(key));

  await tap(page, 'Add guests');
  await drum(button(page, 'More guests'), 3);
  await expect(button(page, 'More guests')).toBeDisabled();

  // Back is in the same place on every screen.
  await page.goto(groupPath(groupId));
  await tap(page, 'Group menu');
  await tap(page, 'Members');
  await sees(page, 'Organizer');
  await drum(button(page, 'Back').last(), 2);

  // Ben goes while Ana reads a question that says nothing of deleting.
  await tap(page, 'Group menu');
  await drum(button(page, 'Leave group'), 2, 0.75);
  await sees(page, 'Ben will organize');
  await ben.send('leaveGroup', { groupId });
  await tap(page, 'Leave');
  await sees(page, 'You are now the last member');
  await sees(page, 'Office · 1 member');

  await tap(page, 'Group menu');
  await drum(button(page, 'Leave group'), 2, 0.75);
  await button(page, 'Delete group').click({ trial: true });
  expect(await server.store.get(groupDoc(groupId))).not.toBeNull();
  await tap(page, 'Delete group');
  await sees(page, 'You left Office.');
});

test('a toast covers neither a sheet nor the main buttons', async ({
  server,
  openPhone,
}) => {
  const [ana, ben] = await createActors(server, 'Ana', 'Ben');
  const { groupId } = await setUpGroup(server, [ana, ben]);
  const billId = await setUpFinalBill(server, [ana, ben], groupId, 1000_00);
  await takeStep(server, ben, 'markPaid', billId);
  const page = await openPhone(ana, billPath(billId));
  await holdUndo(page);
  await tap(page, 'Received ₱500.00');

  const toast = page.getByRole('alert', { includeHidden: true });
  const isAbove = (control) =>
    expect
      .poll(async () => {
        const { y, height } = await toast.boundingBox();
        return (await control.boundingBox()).y - y - height;
      })
      .toBeGreaterThan(0);
  await sees(page, 'Everyone is settled');
  await tap(page, /^History/);
  await isAbove(button(page, 'Close'));
  await tap(page, 'Close');
  await tap(page, 'Back');
  await isAbove(button(page, 'Scan a receipt'));
});

test('a button takes a tap from the moment that it is enabled', async ({
  server,
  openPhone,
}) => {
  const { people, path } = await setUpTable(server, ['Ana', 'Ben'], () => ({}));
  const page = await openPhone(people[0], path);
  await tap(page, 'Type the lines');
  await typeLines(page, ['Platter', '1200']);
  await tap(page, 'Start claiming');
  await expect(button(page, 'Finalize')).toBeDisabled();
  await button(page, 'Finalize').evaluate((finalize) =>
    new MutationObserver(() => finalize.click()).observe(finalize, {
      attributeFilter: ['disabled'],
    }),
  );
  // By key, since the tap shield's own render would close the gap.
  await button(page, 'Split the rest').press('Enter');
  await expect(button(page, 'Confirm shares')).toBeVisible();
});
