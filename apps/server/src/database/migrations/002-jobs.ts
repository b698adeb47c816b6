import type { Migration } from 'kysely';
import { required } from './columns';

export const jobs: Migration = {
  async up({ schema }) {
    await schema
      .createTable('jobs')
      .addColumn('id', 'varchar(200)', (column) => column.primaryKey())
      .addColumn('kind', 'varchar(32)', required)
      .addColumn('payload', 'text', required)
      .addColumn('state', 'varchar(8)', required)
      .addColumn('attempts', 'integer', required)
      .addColumn('run_at', 'varchar(40)', required)
      .addColumn('ended_at', 'varchar(40)')
      .addColumn('error', 'text')
      .execute();
    await schema.createIndex('jobs_due').on('jobs').columns(['kind', 'state', 'run_at']).execute();

    await schema.alterTable('sessions').addColumn('push_endpoint', 'text').execute();
    await schema
      .createTable('server_keys')
      .addColumn('name', 'varchar(32)', (column) => column.primaryKey())
      .addColumn('pem', 'text', required)
      .execute();

    await schema
      .createTable('unused_files')
      .addColumn('user_id', 'varchar(36)', required)
      .addColumn('id', 'varchar(64)', required)
      .addColumn('since', 'varchar(40)', required)
      .addPrimaryKeyConstraint('unused_files_key', ['user_id', 'id'])
      .execute();
  },
};
