import { type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';

import type { SqlDriver, SqlValue } from '../../types/services';

const DATABASE_NAME = 'loomplan.sqlite';

export function createSqlDriver(): SqlDriver {
  let connection: NitroSQLiteConnection | undefined;
  // `open` throws synchronously. Deferring it turns a crash at launch into a load error with a retry.
  const getConnection = (): NitroSQLiteConnection => (connection ??= open({ name: DATABASE_NAME }));

  return {
    async queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
      const { results } = await getConnection().executeAsync(sql, parameters);
      return results as Row[];
    },

    async executeTransaction(statements): Promise<void> {
      // The library would run a statement with `params: []` once, and it rejects an empty batch.
      const commands = statements
        .filter(({ parameterRows }) => parameterRows?.length !== 0)
        .map(({ sql, parameterRows }) => ({ query: sql, params: parameterRows }));
      if (commands.length > 0) await getConnection().executeBatchAsync(commands);
    },
  };
}
