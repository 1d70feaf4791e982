import Database from 'better-sqlite3';

// On the global object, so that the file outlives jest.resetModules() as a phone's outlives a kill.
export const disk = ((globalThis as any).rimeDisk ??= {
  sqlite: new Database(':memory:'),
  /** Statements that match fail, as on a full disk. */
  failing: null as RegExp | null,
});

/** Empties every table. The schema stays, since the app keeps its connection between tests. */
export function wipeDisk() {
  disk.failing = null;
  const tables = disk.sqlite.prepare("SELECT name FROM sqlite_master WHERE type = 'table'");
  for (const name of tables.pluck().all()) disk.sqlite.exec(`DELETE FROM "${name}"`);
}

/** The part of expo-sqlite's async API that the app uses, over real SQLite. */
export function connectTo(file: () => Database.Database) {
  const check = (sql) => {
    if (disk.failing?.test(sql)) throw new Error('database or disk is full');
    return sql;
  };
  return {
    execAsync: async (sql) => void file().exec(check(sql)),
    getFirstAsync: async (sql) => file().prepare(check(sql)).get(),
    async withTransactionAsync(task) {
      file().exec('BEGIN');
      try {
        await task();
        file().exec('COMMIT');
      } catch (error) {
        file().exec('ROLLBACK');
        throw error;
      }
    },
    prepareAsync: async (sql) => ({
      async executeForRawResultAsync(params) {
        const statement = file().prepare(check(sql));
        const rows = statement.reader ? statement.raw().all(params) : (statement.run(params), []);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    }),
  };
}

export const openDatabaseAsync = async () => connectTo(() => disk.sqlite);
