import {
  buildApp,
  closeContext,
  createContext,
  createUser,
  openDatabase,
  restoreDatabase,
  type Context,
  type Tables,
} from '@shn/server';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { join } from 'node:path';
import { EMAIL, PASSWORD } from './account';
import { TestClock } from './clock';
import { temporaryFolder } from './folders';
import { newMariaDatabase } from './mariadb';

export type ItemRow = Tables['items'];
type AppOptions = Parameters<typeof buildApp>[1];

const SYNCED_TABLES = [
  'users',
  'items',
  'memberships',
  'feed_marks',
  'shared_files',
  'invitations',
  'contacts',
  'links',
  'versions',
] as const;

/** The real server, reached without a socket: on in-memory SQLite, or the test run's MariaDB. */
export class TestServer {
  private constructor(
    readonly app: FastifyInstance,
    readonly context: Context,
    readonly clock: TestClock,
  ) {}

  /** Starts with one account, `EMAIL`. */
  static async start(given: Partial<Context> = {}, options: AppOptions = {}): Promise<TestServer> {
    const server = await TestServer.open(given, options);
    await server.addUser(EMAIL);
    return server;
  }

  /** With whichever accounts its database has. */
  static async open(given: Partial<Context>, options: AppOptions = {}): Promise<TestServer> {
    const clock = new TestClock();
    const databaseLocation = given.databaseLocation ?? (await newMariaDatabase()) ?? ':memory:';
    const context = createContext({
      db: await openDatabase(databaseLocation),
      databaseLocation,
      filesFolder: join(temporaryFolder(), 'files'),
      now: clock.now,
      passwordCost: 4,
      ...given,
    });
    return new TestServer(await buildApp(context, options), context, clock);
  }

  addUser(email: string, isAdmin = false): Promise<string> {
    return createUser(this.context, { email, password: PASSWORD, isAdmin });
  }

  async setQuota(email: string, bytes: number | null): Promise<void> {
    const { db } = this.context;
    await db.updateTable('users').set({ quota_bytes: bytes }).where('email', '=', email).execute();
  }

  readonly fetch: typeof fetch = async (input, init) => {
    const request = new Request(input, init);
    const { pathname, search } = new URL(request.url);
    const response = await this.app.inject({
      method: request.method as 'GET',
      url: pathname + search,
      headers: Object.fromEntries(request.headers),
      body: request.body ? Buffer.from(await request.arrayBuffer()) : undefined,
    });
    const body = response.rawPayload.length > 0 ? new Uint8Array(response.rawPayload) : null;
    const headers = response.headers as Record<string, string>;
    return new Response(body, { status: response.statusCode, headers });
  };

  /** Every stored item, as the database has it. */
  rows(): Promise<ItemRow[]> {
    return this.context.db.selectFrom('items').selectAll().execute();
  }

  /** The keys that items are under, with null for those in the clear. */
  async keysInUse(): Promise<(string | null)[]> {
    return [...new Set((await this.rows()).map(({ key_id }) => key_id))];
  }

  /**
   * Copies the synced data. Returns a function that rolls the server back to that copy: as a snapshot
   * of its disk would, with nobody signed out, or as `admin restore` does.
   */
  async backUp(): Promise<(how?: 'snapshot' | 'restore') => Promise<void>> {
    const { db } = this.context;
    const tables = [...SYNCED_TABLES, 'sessions'] as const;
    const copies = await Promise.all(
      tables.map((table) => db.selectFrom(table).selectAll().execute()),
    );
    const putBack = async (tx: Context['db'], wanted: readonly (typeof tables)[number][]) => {
      for (const [index, table] of wanted.entries()) {
        await sql`DELETE FROM ${sql.table(table)}`.execute(tx);
        for (const row of copies[index] ?? []) await tx.insertInto(table).values(row).execute();
      }
    };
    return async (how = 'snapshot') => {
      if (how === 'restore') await restoreDatabase(this.context, (tx) => putBack(tx, tables));
      else await db.transaction().execute((tx) => putBack(tx, SYNCED_TABLES));
    };
  }

  async close(): Promise<void> {
    await this.app.close();
    await closeContext(this.context);
  }
}
