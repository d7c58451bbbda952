import { open } from 'react-native-nitro-sqlite';

import { createSqlDriver } from './createSqlDriver';

const mockConnection = {
  executeAsync: jest.fn(async () => ({ results: [{ id: 'a' }] })),
  executeBatchAsync: jest.fn(),
};
jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn(() => mockConnection) }));

it('returns the rows of a query with bound parameters', async () => {
  const rows = await createSqlDriver().queryRows('SELECT ? AS id', ['a']);

  expect(mockConnection.executeAsync).toHaveBeenCalledWith('SELECT ? AS id', ['a']);
  expect(rows).toEqual([{ id: 'a' }]);
});

it('opens one connection for all queries', async () => {
  const driver = createSqlDriver();

  await Promise.all([driver.queryRows('SELECT 1'), driver.queryRows('SELECT 2')]);

  expect(open).toHaveBeenCalledTimes(1);
});

it('opens the database again after a failure to open it', async () => {
  open.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  const driver = createSqlDriver();

  await expect(driver.queryRows('SELECT 1')).rejects.toThrow('unable to open');
  await expect(driver.queryRows('SELECT 1')).resolves.toHaveLength(1);
});

it('sends a transaction as one batch', async () => {
  await createSqlDriver().executeTransaction([
    { sql: 'DELETE FROM item' },
    { sql: 'INSERT INTO item VALUES (?)', parameterRows: [['a'], [null]] },
  ]);

  expect(mockConnection.executeBatchAsync).toHaveBeenCalledWith([
    { query: 'DELETE FROM item' },
    { query: 'INSERT INTO item VALUES (?)', params: [['a'], [null]] },
  ]);
});

it('does not run a statement that has zero parameter rows', async () => {
  await createSqlDriver().executeTransaction([
    { sql: 'INSERT INTO item VALUES (?)', parameterRows: [] },
  ]);

  expect(mockConnection.executeBatchAsync).not.toHaveBeenCalled();
});

it('rejects when the batch fails', async () => {
  mockConnection.executeBatchAsync.mockRejectedValueOnce(new Error('disk is full'));

  await expect(createSqlDriver().executeTransaction([{ sql: 'DELETE FROM item' }])).rejects.toThrow(
    'disk is full',
  );
});
