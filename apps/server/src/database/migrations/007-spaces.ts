import { sql, type Migration } from 'kysely';
import { required } from './columns';

export const spaces: Migration = {
  async up(db) {
    const { schema } = db;
    await schema.alterTable('items').addColumn('space_id', 'varchar(64)').execute();
    await schema.alterTable('items').addColumn('epoch', 'varchar(16)').execute();
    await schema.alterTable('memberships').addColumn('space_id', 'varchar(64)').execute();
    await schema
      .createIndex('memberships_space')
      .on('memberships')
      .columns(['space_id', 'user_id'])
      .execute();

    await schema
      .createTable('invitations')
      .addColumn('user_id', 'varchar(36)', required)
      .addColumn('owner_id', 'varchar(36)', required)
      .addColumn('item_id', 'varchar(64)', required)
      .addColumn('share_id', 'varchar(36)', required)
      .addColumn('type', 'varchar(32)', required)
      .addPrimaryKeyConstraint('invitations_key', ['owner_id', 'item_id', 'user_id'])
      .execute();
    await schema.createIndex('invitations_user').on('invitations').column('user_id').execute();

    await schema
      .createTable('contacts')
      .addColumn('user_id', 'varchar(36)', required)
      .addColumn('owner_id', 'varchar(36)', required)
      .addColumn('state', 'varchar(8)', required)
      .addPrimaryKeyConstraint('contacts_key', ['user_id', 'owner_id'])
      .execute();
    // People who share already have accepted each other.
    const pairs = sql`FROM memberships WHERE role IN ('edit', 'read')`;
    await sql`INSERT INTO contacts SELECT user_id, owner_id, 'accepted' ${pairs}
      UNION SELECT owner_id, user_id, 'accepted' ${pairs}`.execute(db);
  },
};
