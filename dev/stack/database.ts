import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

const CONNECTION_TIMEOUT_MS = 30_000;

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` on a connection of its own and returns the rows. */
export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Runs `sql` in the `postgres` database of the server that `databaseUrl` names. */
export function queryMaintenanceDatabase(databaseUrl: string, sql: string, parameters?: unknown[]) {
  return queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), sql, parameters);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rows.length === 0) {
    await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE ${identifier} WITH (FORCE)`);
}
