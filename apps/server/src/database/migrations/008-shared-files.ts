import { sql, type Migration } from 'kysely';
import { required } from './columns';

/** What stays in `file_grants` is in a member's folder, until `handOverLentFiles` has moved it. */
export const sharedFiles: Migration = {
  async up(db) {
    await db.schema
      .createTable('shared_files')
      .addColumn('owner_id', 'varchar(36)', required)
      .addColumn('item_id', 'varchar(64)', required)
      .addColumn('file_id', 'varchar(64)', required)
      .addColumn('is_proven', 'integer', required)
      .addPrimaryKeyConstraint('shared_files_key', ['owner_id', 'item_id', 'file_id'])
      .execute();
    await db.schema.createIndex('shared_files_file').on('shared_files').column('file_id').execute();
    await sql`INSERT INTO shared_files
      SELECT owner_id, item_id, file_id, holder_id = owner_id FROM file_grants`.execute(db);
    await sql`DELETE FROM file_grants WHERE holder_id = owner_id`.execute(db);
  },
};
