import type { Migration } from 'kysely';
import { required } from './columns';

export const history: Migration = {
  async up({ schema }) {
    await schema
      .createTable('versions')
      .addColumn('owner_id', 'varchar(36)', required)
      .addColumn('item_id', 'varchar(64)', required)
      .addColumn('id', 'varchar(64)', required)
      .addColumn('base_id', 'varchar(64)')
      .addColumn('key_id', 'varchar(32)')
      .addColumn('epoch', 'varchar(64)')
      .addColumn('replaced_at', 'varchar(40)', required)
      .addColumn('removed_at', 'varchar(40)')
      .addColumn('length', 'integer', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('audience', 'text')
      .addColumn('data', 'text', required)
      .addPrimaryKeyConstraint('versions_key', ['owner_id', 'item_id', 'id'])
      .execute();
  },
};
