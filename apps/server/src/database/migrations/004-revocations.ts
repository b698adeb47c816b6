import { sql, type Migration } from 'kysely';
import { required } from './columns';

export const revocations: Migration = {
  async up(db) {
    const { schema } = db;
    await schema
      .createTable('revocations')
      .addColumn('id', 'varchar(36)', (column) => column.primaryKey())
      .execute();

    await schema
      .createTable('shut_notes')
      .addColumn('owner_id', 'varchar(36)', required)
      .addColumn('item_id', 'varchar(64)', required)
      .addColumn('demoted_ids', 'text', required)
      .addPrimaryKeyConstraint('shut_notes_key', ['owner_id', 'item_id'])
      .execute();

    // Links used to outlast a note that was deleted for good, and served again if it came back.
    const ofDeletedNotes = sql`EXISTS (SELECT 1 FROM items
      WHERE items.owner_id = links.owner_id AND items.id = links.item_id AND deleted = 1)`;
    await sql`REPLACE INTO revocations SELECT id FROM links WHERE ${ofDeletedNotes}`.execute(db);
    await sql`DELETE FROM links WHERE ${ofDeletedNotes}`.execute(db);
  },
};
