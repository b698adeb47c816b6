import { CompiledQuery, MysqlDialect, MysqlQueryCompiler } from 'kysely';
import type * as Kysely from 'kysely';
import { createPool, format, type RowDataPacket } from 'mysql2';
import { ApiError } from '../http/api-error';

const SESSION_SETTINGS = [
  // Whoever has waited for a lock must see what its holder wrote.
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
  // Nothing is cut short in silence, and backslashes mean what the driver takes them to mean.
  "SET SESSION sql_mode = 'STRICT_ALL_TABLES'",
];

export async function mariaDbDialect(uri: string): Promise<Kysely.Dialect> {
  const pool = createPool({ uri, charset: 'utf8mb4_bin', decimalNumbers: true });
  const [[limits]] = await pool
    .promise()
    .query<RowDataPacket[]>('SELECT @@max_allowed_packet AS packet')
    .catch((error: unknown) => {
      pool.end(() => undefined);
      throw error;
    });

  const dialect = new MysqlDialect({
    pool,
    async onCreateConnection(connection) {
      for (const sql of SESSION_SETTINGS) await connection.executeQuery(CompiledQuery.raw(sql));
    },
  });
  dialect.createQueryCompiler = () => new MariaDbCompiler(Number(limits?.packet));
  return dialect;
}

/**
 * Gives tables the meaning that they have in SQLite, so that each migration is written once: text
 * is long, is Unicode whatever the server's default, and compares byte for byte. MariaDB cannot roll
 * schema changes back, so each may be repeated after a migration was cut short.
 */
class MariaDbCompiler extends MysqlQueryCompiler {
  constructor(private readonly packetBytes: number) {
    super();
  }

  protected override visitDataType(node: Kysely.DataTypeNode): void {
    if (node.dataType === 'text' || node.dataType === 'blob') this.append('long');
    super.visitDataType(node);
  }

  protected override visitCreateTable(node: Kysely.CreateTableNode): void {
    super.visitCreateTable({ ...node, ifNotExists: true });
    this.append(' engine InnoDB character set utf8mb4 collate utf8mb4_nopad_bin');
  }

  protected override visitCreateIndex(node: Kysely.CreateIndexNode): void {
    super.visitCreateIndex({ ...node, ifNotExists: true });
  }

  protected override visitAddColumn(node: Kysely.AddColumnNode): void {
    super.visitAddColumn({ ...node, column: { ...node.column, ifNotExists: true } });
  }

  /** MariaDB hangs up on a query that is too long, and a device would retry that for ever. */
  override compileQuery(node: Kysely.RootOperationNode, id: Kysely.QueryId): CompiledQuery {
    const query = super.compileQuery(node, id);
    const texts = query.parameters.filter((value) => typeof value === 'string');
    const mostBytes = 3 * (query.sql.length + texts.reduce((sum, text) => sum + text.length, 0));
    if (
      mostBytes > this.packetBytes &&
      Buffer.byteLength(format(query.sql, query.parameters as string[])) >= this.packetBytes - 1
    ) {
      throw new ApiError('too-large', "This is larger than MariaDB's max_allowed_packet");
    }
    return query;
  }
}
