import { sql, type Store } from '../../store';
import { filesWhere } from '../../sync/files/file-rows';

/** Small copies of pictures, which the app makes. They stay on the device, for as long as their files do. */
export class Thumbnails {
  constructor(private readonly store: Store) {}

  /** A data address, or null if none has been kept. */
  async find(fileId: string): Promise<string | null> {
    const [url = null] = await this.store.read((db) =>
      db.column<string>(sql`SELECT url FROM thumbnails WHERE file_id = ${fileId}`),
    );
    return url;
  }

  /** Does nothing if the file has gone meanwhile. */
  keep(fileId: string, url: string): Promise<void> {
    return this.store.write((tx) =>
      tx.run(
        sql`REPLACE INTO thumbnails SELECT id, ${url} FROM ${filesWhere(sql`id = ${fileId}`)}`,
      ),
    );
  }
}
