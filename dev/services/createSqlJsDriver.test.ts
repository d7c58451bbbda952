import { openMemoryDatabase } from '../factories/store';
import { createSqlJsDriver } from './createSqlJsDriver';

const INSERT_SQL = 'INSERT INTO item VALUES (?)';

async function createDriver() {
  const driver = createSqlJsDriver({ openDatabase: openMemoryDatabase });
  await driver.executeTransaction([{ sql: 'CREATE TABLE item (id TEXT PRIMARY KEY)' }]);
  return driver;
}

it('runs a statement once for each parameter row', async () => {
  const driver = await createDriver();

  await driver.executeTransaction([{ sql: INSERT_SQL, parameterRows: [['a'], ['b']] }]);

  expect(await driver.queryRows('SELECT id FROM item')).toEqual([{ id: 'a' }, { id: 'b' }]);
});

it('writes nothing when a statement fails', async () => {
  const driver = await createDriver();

  const transaction = driver.executeTransaction([
    { sql: INSERT_SQL, parameterRows: [['a'], ['a']] },
  ]);

  await expect(transaction).rejects.toThrow('UNIQUE');
  expect(await driver.queryRows('SELECT id FROM item')).toEqual([]);
});
