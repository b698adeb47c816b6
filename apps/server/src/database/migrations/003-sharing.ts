import type { Migration } from 'kysely';
import { required } from './columns';

export const sharing: Migration = {
  async up({ schema }) {
    for (const column of ['roster', 'left_share_ids']) {
      await schema.alterTable('items').addColumn(column, 'text').execute();
    }
    await schema.alterTable('memberships').addColumn('share_id', 'varchar(36)').execute();
    await schema.alterTable('memberships').addColumn('last_lineage', 'text').execute();
    await schema.createIndex('memberships_share').on('memberships').column('share_id').execute();

    await schema
      .createTable('file_grants')
      .addColumn('owner_id', 'varchar(36)', required)
      .addColumn('item_id', 'varchar(64)', required)
      .addColumn('file_id', 'varchar(64)', required)
      .addColumn('holder_id', 'varchar(36)', required)
      .addPrimaryKeyConstraint('file_grants_key', ['owner_id', 'item_id', 'file_id'])
      .execute();
    await schema.createIndex('file_grants_file').on('file_grants').column('file_id').execute();

    await schema
      .createTable('links')
      .addColumn('id', 'varchar(36)', (column) => column.primaryKey())
      .addColumn('token', 'varchar(64)', (column) => column.notNull().unique())
      .addColumn('owner_id', 'varchar(36)', required)
      .addColumn('item_id', 'varchar(64)', required)
      .addColumn('created_at', 'varchar(40)', required)
      .addColumn('expires_at', 'varchar(40)')
      .addColumn('key_id', 'varchar(32)')
      .addColumn('wrapped_key', 'varchar(200)')
      .addColumn('snapshot', 'text')
      .execute();
    await schema.createIndex('links_note').on('links').columns(['owner_id', 'item_id']).execute();
  },
};
