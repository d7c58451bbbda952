import { readFileSync } from 'node:fs';

import { launchApp } from '../../../e2e/support/launchApp';
import { TEMPLATE_IDS } from '../../../src/types/template';
import { test } from '../fixtures';

test('first launch', async ({ page, app, content }) => {
  await launchApp(page);
  await page.getByText(app.translate('setups.empty')).waitFor();
  await app.captureScreen('setups-empty');

  const setupFile = readFileSync('dev/compatibility/fixtures/setup-v1.loomplan');
  await app.chooseFile('files.import.action', 'Van.loomplan', setupFile);
  await app.captureAndCloseSheet('setups-import');
  const unknownDevicesFile = Buffer.from(setupFile.toString().replaceAll('blackmagic-', 'future-'));
  await app.chooseFile('files.import.action', 'Van.loomplan', unknownDevicesFile);
  await app.captureAndCloseSheet('setups-import-unknown');
  await app.chooseFile('files.import.action', 'Van.loomplan', setupFile.subarray(0, 900));
  await app.captureAndCloseSheet('setups-import-refused');

  await app.tapButtons('setups.new', 'common.create');
  await app.captureScreen('setups-new');
  await app.tapControl('radio', 'templates.flypack.name');
  await app.captureScreen('setups-new-template');
  await app.tapControl('radio', 'templates.empty.name');
  await app.fillField('common.name', content.getName('setup'));
  await app.tapButtons('common.create');
  for (const view of ['wiring', 'rack', 'signalPath', 'lists', 'live'] as const) {
    await app.tapControl('tab', `workspace.views.${view}`);
    await app.captureScreen(`empty-${view}`);
  }
  await app.tapButtons('common.back');
  await app.captureScreen('setups-empty-card');
});

test('setup cards and templates', async ({ page, app, content }) => {
  const changes = TEMPLATE_IDS.flatMap((templateId) => content.createTemplateChanges(templateId));
  await launchApp(page, { changes });
  await page.getByText(app.translate('common.ok'), { exact: true }).nth(1).waitFor();
  await app.captureScreen('setups-cards');

  for (const templateId of TEMPLATE_IDS) {
    const name = app.translate(`templates.${templateId}.name`);
    await app.fillSearch(name);
    await app.getControl('button', name).tap();
    await app.getControl('button', app.translate('wiring.fit')).waitFor();
    await app.captureScreen(`template-${templateId}`);
    await app.tapButtons('common.back');
  }
  await app.fillSearch('Zeppelin');
  await app.captureScreen('setups-no-results');
});

test('setup menu and storage banner', async ({ page, app, content }) => {
  await launchApp(page, { content: content.createRackedSetup() });
  const openMenu = (): Promise<void> =>
    app.tapControl('button', 'setups.menu', { name: content.getName('setup') });
  await openMenu();
  await app.captureScreen('setups-menu');
  await app.tapButtons('common.rename');
  await app.captureAndCloseSheet('setups-rename');
  await openMenu();
  await app.tapButtons('common.delete');
  await app.captureAndCloseSheet('setups-delete');

  await page.context().setOffline(true);
  await page.evaluate(() => window.setStorageFull(true));
  await openMenu();
  await app.tapButtons('common.duplicate');
  await app.captureScreen('setups-not-saved');
});
