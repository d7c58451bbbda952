import { launchApp } from '../../../e2e/support/launchApp';
import { test } from '../fixtures';

const STOCK_CSV = [
  'Type,Length,Quantity',
  'BNC,2,12',
  'BNC,7.5,3',
  'XLR,10,8',
  'Stage loom,25,4',
  'HDMI,2,many',
].join('\n');

test('stock', async ({ page, app }) => {
  await launchApp(page);
  await app.tapControl('tab', 'stock.title');
  await app.captureScreen('stock-empty');
  await app.chooseFile('stock.import.action', 'stock.csv', Buffer.from('BNC'));
  await app.captureAndCloseSheet('stock-import-refused');
  await app.chooseFile('stock.import.action', 'stock.csv', Buffer.from(STOCK_CSV));
  await app.captureScreen('stock-import');
  await app.getControl('button', 'Stage loom').tap();
  await app.captureAndCloseSheet('stock-import-type');
  await app.tapControl('button', 'stock.import.confirm', { count: 23 });
  await app.captureScreen('stock');
  await app.tapButtons('stock.menu');
  await app.captureAndCloseSheet('stock-menu');

  await app.tapButtons('common.add', 'stock.fields.name');
  await app.captureAndCloseSheet('stock-type');
  await app.fillField('stock.fields.length', '0');
  await app.tapButtons('common.save');
  await app.captureAndCloseSheet('stock-form');
  await app.captureScreen('stock-discard');
});
