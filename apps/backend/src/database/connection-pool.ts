import type { PostgresPoolClient } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import { RequestError } from "../errors";
import { SESSION_SETTINGS_SQL } from "./session-settings";

/** With the query timeout, this stays below the app's 10 s request timeout. */
const CONNECTION_TIMEOUT_MS = 5000;

/**
 * A new connection has to plan its statements again. The timeout stays below the four minutes after
 * which some gateways drop an idle connection silently.
 */
const IDLE_CONNECTION_TIMEOUT_MS = 180_000;

/** SQLSTATE prefixes: connection, idle transaction, rollback, resources, operator intervention. */
const TRANSIENT_ERROR_PATTERN = /^(08|25P03|40|53|57)/;

export type ConnectionOptions = {
  databaseUrl: string;
  logger: Logger;
  poolSize?: number;
  /** 0 disables the timeout, for migrations and bulk loads. */
  queryTimeoutMs?: number;
};

type QueryFunction = <Row extends pg.QueryResultRow>(
  statement: string | pg.QueryConfig,
  values: unknown[],
) => Promise<pg.QueryResult<Row>>;

/** Rejects with `service_unavailable` when the database is unreachable or does not answer in time. */
export type ConnectionPool = {
  connect: () => Promise<PostgresPoolClient>;
  /** A statement with a `name` is prepared once per connection. */
  query: QueryFunction;
  end: () => Promise<void>;
};

function createUnavailableError(cause: unknown): RequestError {
  return new RequestError("service_unavailable", "the database is unavailable", { cause });
}

function isTransientError(error: unknown): boolean {
  return !(error instanceof pg.DatabaseError) || TRANSIENT_ERROR_PATTERN.test(error.code ?? "");
}

function createTypeParsers(): pg.CustomTypesConfig {
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
  typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  return typeParsers;
}

export function createConnectionPool({
  databaseUrl,
  logger,
  poolSize = 10,
  queryTimeoutMs = 4000,
}: ConnectionOptions): ConnectionPool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    // The server-side timeouts release the locks of a client that has timed out or disconnected.
    statement_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: 2 * queryTimeoutMs,
    types: createTypeParsers(),
    onConnect: (client): unknown => client.query(SESSION_SETTINGS_SQL),
  });
  // An "error" event without a listener ends the process, and the pool listens only to idle clients.
  pool.on("error", (error) => logger.debug({ error }, "idle database connection removed"));
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.warn({ error }, "database connection failed"));
  });

  async function acquireClient(): Promise<{ query: QueryFunction; release: () => void }> {
    const client = await pool.connect().catch((error: unknown) => {
      throw createUnavailableError(error);
    });
    // After a failure the connection is destroyed, and a rollback must not wait for a second timeout.
    let failure: RequestError | undefined;
    return {
      async query(statement, values) {
        if (failure) throw failure;
        try {
          return await client.query(statement, values);
        } catch (error) {
          if (isTransientError(error)) failure = createUnavailableError(error);
          throw failure ?? error;
        }
      },
      release: () => client.release(failure),
    };
  }

  return {
    // Kysely's client type also has a cursor overload, which only streaming queries call.
    connect: acquireClient as unknown as ConnectionPool["connect"],
    async query(statement, values) {
      const client = await acquireClient();
      try {
        return await client.query(statement, values);
      } finally {
        client.release();
      }
    },
    end: () => pool.end(),
  };
}
