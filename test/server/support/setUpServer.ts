import { afterAll } from 'vitest';
import { startTestServer } from '../../support/testServer';

/** Starts a server for the calling test file and closes it after the file's last test. */
export async function setUpServer(...options: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...options);
  afterAll(() => server.close());

  async function queryRows(text: string, values: unknown[] = []) {
    return (await server.database.$client.query(text, values)).rows;
  }

  return {
    ...server,
    queryRows,
    /** Returns the tables of `schema` in which some row contains `text`. */
    async findTablesContaining(text: string, schema = 'public') {
      const tables = await queryRows('select tablename from pg_tables where schemaname = $1', [
        schema,
      ]);
      const tableNames: string[] = [];
      for (const { tablename } of tables) {
        const query = `select from ${schema}.${tablename} as t where strpos(t::text, $1) > 0`;
        if ((await queryRows(query, [text])).length > 0) {
          tableNames.push(tablename);
        }
      }
      return tableNames.sort();
    },
    async requestSignInCode(email: string) {
      await server.anonymous.post('/auth/code', { email });
      return server.getLatestCode(email)!;
    },
  };
}
