// Version 1.4.0 kept a member's file in the member's folder. This moves what it left there.
import { FILE_FORMS, resourceIdOf } from '@shn/protocol';
import type { Context } from '../context/context';
import { prove } from '../tables/shared-files';
import { FileStore } from './file-store';
import { recountFiles } from './quota';

/** Gives each note's owner those files. The member's copy expires like any that is unused. Safe to repeat. */
export async function handOverLentFiles(context: Context): Promise<void> {
  const { db, filesFolder } = context;
  const loans = await db.selectFrom('file_grants').selectAll().execute();
  for (const { holder_id, ...file } of loans) {
    const [from, to] = [holder_id, file.owner_id].map((id) => new FileStore(filesFolder, id)) as [
      FileStore,
      FileStore,
    ];
    const isNew = !(await to.hasAnyForm(file.file_id));
    for (const id of FILE_FORMS.map((form) => resourceIdOf(file.file_id, form))) {
      if (!(await from.state(id)).complete) continue;
      if (isNew) await to.receive(id, { offset: 0 }, from.read(id));
      // What the owner had under that id may be a private file.
      if ((await to.state(id)).complete && (await to.hash(id)) === (await from.hash(id)))
        await prove(db, file);
    }
    await db
      .deleteFrom('file_grants')
      .where((is) => is.and(file))
      .execute();
  }
  for (const ownerId of new Set(loans.map(({ owner_id }) => owner_id)))
    await recountFiles(context, ownerId);
}
