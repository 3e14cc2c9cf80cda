import { open } from 'react-native-nitro-sqlite';
import { createDatabase } from '../createDatabase';
import type { DatabaseFactory } from '../types';

export function createNativeDatabases(): DatabaseFactory {
  return {
    async open(path) {
      // Connections are keyed by `name` alone, so the whole path goes there and not in `location`.
      const connection = open({ name: path });
      return createDatabase({
        async execute(sql, parameters) {
          const { rows } = await connection.executeAsync(sql, parameters);
          return rows._array;
        },
        close: async () => connection.close(),
      });
    },
  };
}
