import type { Migration } from 'kysely';

export const jobsMigration: Migration = {
  async up({ schema }) {
    await schema
      .createTable('jobs')
      .addColumn('id', 'varchar(200)', (column) => column.primaryKey())
      .addColumn('kind', 'varchar(32)', (column) => column.notNull())
      .addColumn('payload', 'text', (column) => column.notNull())
      .addColumn('state', 'varchar(8)', (column) => column.notNull())
      .addColumn('attempts', 'integer', (column) => column.notNull())
      .addColumn('run_at', 'varchar(40)', (column) => column.notNull())
      .addColumn('ended_at', 'varchar(40)')
      .addColumn('error', 'text')
      .execute();
    await schema.createIndex('jobs_due').on('jobs').columns(['kind', 'state', 'run_at']).execute();

    await schema.alterTable('sessions').addColumn('push_endpoint', 'text').execute();
    await schema
      .createTable('server_keys')
      .addColumn('name', 'varchar(32)', (column) => column.primaryKey())
      .addColumn('pem', 'text', (column) => column.notNull())
      .execute();

    await schema
      .createTable('unused_files')
      .addColumn('user_id', 'varchar(36)', (column) => column.notNull())
      .addColumn('id', 'varchar(64)', (column) => column.notNull())
      .addColumn('since', 'varchar(40)', (column) => column.notNull())
      .addPrimaryKeyConstraint('unused_files_key', ['user_id', 'id'])
      .execute();
  },
};
