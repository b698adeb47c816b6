/* eslint-disable @typescript-eslint/require-await -- The port is asynchronous, and memory is not. */
import type { Database } from '@shn/core';
import Sqlite from 'better-sqlite3';

/** Real SQLite. It keeps its statements, since preparing them afresh took a seventh of a test's time. */
export class MemoryDatabase implements Database {
  protected readonly sqlite = new Sqlite(':memory:');
  private readonly statements = new Map<string, Sqlite.Statement>();

  async query(sql: string, params: unknown[]): Promise<unknown[]> {
    const statement = this.statements.get(sql) ?? this.sqlite.prepare(sql);
    this.statements.set(sql, statement);
    if (statement.reader) return statement.all(params);
    statement.run(params);
    return [];
  }

  async exec(script: string): Promise<void> {
    this.sqlite.exec(script);
  }

  async close(): Promise<void> {
    this.sqlite.close();
  }
}
