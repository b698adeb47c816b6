import type { Migration } from 'kysely';
import { required } from './columns';

export const accountsAndItems: Migration = {
  async up({ schema }) {
    await schema
      .createTable('users')
      .addColumn('id', 'varchar(36)', (column) => column.primaryKey())
      .addColumn('email', 'varchar(254)', (column) => column.notNull().unique())
      .addColumn('password_hash', 'varchar(255)', required)
      .addColumn('is_admin', 'integer', required)
      .addColumn('is_disabled', 'integer', (column) => column.notNull().defaultTo(0))
      .addColumn('quota_bytes', 'bigint')
      .addColumn('file_bytes', 'bigint', (column) => column.notNull().defaultTo(0))
      .addColumn('totp_secret', 'varchar(32)')
      .addColumn('totp_step', 'bigint')
      .addColumn('recovery_hashes', 'text')
      .addColumn('feed_head', 'bigint', required)
      .addColumn('keyring', 'text')
      .addColumn('remains', 'varchar(16)')
      .addColumn('created_at', 'varchar(40)', required)
      .execute();

    await schema
      .createTable('sessions')
      .addColumn('id', 'varchar(36)', (column) => column.primaryKey())
      .addColumn('user_id', 'varchar(36)', required)
      .addColumn('token_hash', 'varchar(64)', (column) => column.notNull().unique())
      .addColumn('device_name', 'varchar(100)')
      .addColumn('last_seen_at', 'varchar(40)', required)
      .addColumn('expires_at', 'varchar(40)')
      .addColumn('created_at', 'varchar(40)', required)
      .execute();
    await schema.createIndex('sessions_user').on('sessions').column('user_id').execute();

    await schema
      .createTable('setup_codes')
      .addColumn('hash', 'varchar(64)', (column) => column.primaryKey())
      .execute();

    await schema
      .createTable('items')
      .addColumn('owner_id', 'varchar(36)', required)
      .addColumn('id', 'varchar(64)', required)
      .addColumn('type', 'varchar(32)', required)
      .addColumn('revision', 'bigint', required)
      .addColumn('lineage', 'text', required)
      .addColumn('generation', 'bigint', required)
      .addColumn('updated_at', 'varchar(40)', required)
      .addColumn('stored_at', 'varchar(40)', required)
      .addColumn('deleted', 'integer', required)
      .addColumn('file_ids', 'text')
      .addColumn('content', 'text')
      .addColumn('cipher_text', 'text')
      .addColumn('key_id', 'varchar(32)')
      .addPrimaryKeyConstraint('items_key', ['owner_id', 'id'])
      .execute();

    await schema
      .createTable('memberships')
      .addColumn('user_id', 'varchar(36)', required)
      .addColumn('item_id', 'varchar(64)', required)
      .addColumn('owner_id', 'varchar(36)', required)
      .addColumn('role', 'varchar(8)', required)
      .addColumn('position', 'bigint', required)
      .addColumn('bytes', 'integer', required)
      .addPrimaryKeyConstraint('memberships_key', ['item_id', 'user_id'])
      .execute();
    await schema
      .createIndex('memberships_feed')
      .on('memberships')
      .columns(['user_id', 'position'])
      .execute();

    await schema
      .createTable('feed_marks')
      .addColumn('user_id', 'varchar(36)', required)
      .addColumn('position', 'bigint', required)
      .addColumn('mark', 'varchar(32)', required)
      .addPrimaryKeyConstraint('feed_marks_key', ['user_id', 'position'])
      .execute();
  },
};
