import { createInstance } from '../dev/factories/records';
import { createWiredStudio } from '../dev/factories/studio';
import { expect, test } from './support/fixtures';
import { InspectorPage } from './support/InspectorPage';
import { WiringPage } from './support/WiringPage';

/** Takes four interactions: the drag, Repeat, the count and the confirmation. */
async function patchSixteenCables(page, touch) {
  const wiring = await WiringPage.openSetup(page, {
    instances: [
      createInstance('Router', 'blackmagic-videohub-20x20-12g'),
      createInstance('Panel', 'generic-bnc-patch-panel-24', { canvasYMm: 200 }),
    ],
  });
  await wiring.dragCable(touch, 'Router/sdi-out-1', 'Panel/rear-1');
  await page.getByRole('button', { name: 'Repeat' }).tap();
  await page.getByRole('button', { name: '16 cables' }).tap();
  await page.getByRole('button', { name: 'Add 15 more cables' }).tap();
  return new InspectorPage(page);
}

async function pickReplacement(page, model) {
  await WiringPage.openSetup(page, createWiredStudio());
  const inspector = new InspectorPage(page);
  await inspector.openDevice('Router');
  await inspector.getButton('Replace with another model').tap();
  await page.getByRole('searchbox', { name: 'Search devices' }).fill(model);
  await page.getByRole('button', { name: new RegExp(`^${model},`) }).tap();
  return inspector;
}

test('Repeat patches 16 cables in four interactions', async ({ page, touch }) => {
  const inspector = await patchSixteenCables(page, touch);

  await inspector.openDevice('Panel');

  await expect(inspector.panel).toContainText('16 of 48 in use');
});

test('a repeated range is one undo step', async ({ page, touch }) => {
  const inspector = await patchSixteenCables(page, touch);

  await page.getByRole('button', { name: 'Undo' }).first().tap();

  await inspector.openDevice('Panel');
  await expect(inspector.getButton('Sockets, 1 of 48 in use')).toBeVisible();
});

test('a replaced device keeps its name and its cables', async ({ page }) => {
  const inspector = await pickReplacement(page, 'Videohub 20x20 12G');

  await page.getByRole('dialog').getByRole('button', { name: 'Replace' }).tap();

  await expect(inspector.panel).toContainText(/^RouterVideohub 20x20 12G.*2 of 45 in use/);
});

test('replacing first shows the cables that would have no socket', async ({ page }) => {
  await pickReplacement(page, 'QMS-44UX');

  await expect(page.getByRole('dialog')).toContainText('No socket on the new modelSDI IN 1V001');
});
