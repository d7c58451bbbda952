import { launchApp } from '../../../e2e/support/launchApp';
import { createStockItem } from '../../factories/records';
import { test } from '../fixtures';

const STOCK_CSV = [
  'Type,Length,Quantity',
  'BNC,2,12',
  'BNC,7.5,3',
  'XLR,10,8',
  'Stage loom,25,4',
  'HDMI,2,many',
].join('\n');

const LENGTHS_M_BY_CABLE_TYPE_ID = {
  bnc: [0.5, 2, 7.5, 50],
  ethernet: [1, 5],
  hdmi: [2],
  'jack-trs': [3, 5],
  xlr: [1, 5, 10],
};

test('first import and new item', async ({ page, app }) => {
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
  await app.captureScreen('stock-imported');
  await app.tapButtons('stock.menu');
  await app.captureAndCloseSheet('stock-menu');

  await app.tapButtons('stock.new', 'stock.fields.name');
  await app.captureAndCloseSheet('stock-type');
  await app.fillField('stock.fields.length', '0');
  await app.tapButtons('common.save');
  await app.captureAndCloseSheet('stock-form');
  await app.captureScreen('stock-discard');
});

test('existing stock', async ({ page, app }) => {
  const stockItems = Object.entries(LENGTHS_M_BY_CABLE_TYPE_ID).flatMap(([cableTypeId, lengthsM]) =>
    lengthsM.map((lengthM, index) =>
      createStockItem({ cableTypeId, lengthM, quantity: 24 - 7 * index }),
    ),
  );
  await launchApp(page, { content: { stockItems } });
  await app.tapControl('tab', 'stock.title');
  await app.captureScreen('stock');
  await app.getControl('button', 'BNC 2 m').tap();
  await app.captureAndCloseSheet('stock-edit');
  const file = Buffer.from('Type,Length,Quantity\nBNC,2,6\nXLR,15,4\nTotal,,10');
  await app.tapButtons('stock.menu');
  await app.chooseFile('stock.import.action', 'stock.csv', file);
  await app.captureAndCloseSheet('stock-import-merge');
  await app.fillSearch('Zeppelin');
  await app.captureScreen('stock-no-results');

  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => undefined);
  });
  await app.tapButtons('stock.menu');
  await app.chooseFile('stock.import.action', 'stock.csv', file);
  await app.captureScreen('stock-reading');
});
