import { createStudioInstances, createWiredStudio } from '../dev/factories/studio';
import { expect, test } from './support/fixtures';
import { InspectorPage } from './support/InspectorPage';
import { WiringPage } from './support/WiringPage';

async function openCableSheet(page) {
  await WiringPage.openSetup(page, createWiredStudio());
  const inspector = new InspectorPage(page);
  await inspector.openSocket('Router', 'SDI IN 1');
  await inspector.getButton(/V001$/).tap();
  return inspector;
}

async function openRefusal(page, content) {
  await WiringPage.openSetup(page, content);
  const inspector = new InspectorPage(page);
  await inspector.openSocket('Camera', '(12G-)?SDI OUT');
  await inspector.getButton('Connect to…').tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Monitor,/ })
    .tap();
  return inspector;
}

test('a cable keeps its number when an end is moved from its sheet', async ({ page }) => {
  const inspector = await openCableSheet(page);

  await inspector.getButton('Move the end at Router · SDI IN 1').tap();
  await page.getByRole('button', { name: 'Router · SDI IN 4' }).tap();

  await expect(inspector.panel).toContainText(/^V001.*Router · SDI IN 4/);
});

test('a rate refusal is fixed by running the camera at 3G', async ({ page }) => {
  const inspector = await openRefusal(page, { instances: createStudioInstances() });

  await inspector
    .getButton(/^Run .*3G/)
    .first()
    .tap();

  await inspector.openDevice('Camera');
  await expect(inspector.panel).toContainText(/1 of \d+ in use.*3G-SDI/);
});
