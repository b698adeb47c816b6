import { ageOf, LIMITS } from '@shn/protocol';
import type { HistoryQuery, VersionAudience, VersionKey, VersionPage } from '@shn/protocol';
import type { Context } from '../context/context';
import { ApiError } from '../http/api-error';
import { readActiveKeyId } from '../tables/users';
import { findVersion, listVersionFacts, listVersionsNotUnder } from '../tables/versions';
import type { VersionFacts } from '../tables/versions';
import { findHistoryAccess } from './access';

const audienceOf = ({ audience }: VersionFacts) =>
  audience === null ? undefined : (JSON.parse(audience) as VersionAudience);

/** The versions that the user may see and lacks. Each comes after its base. */
export async function readHistory(
  context: Context,
  userId: string,
  { noteId, except }: HistoryQuery,
): Promise<VersionPage> {
  const access = await findHistoryAccess(context.db, userId, noteId);
  if (!access) throw new ApiError('not-found', 'There is no such note');
  const known = new Set(except);
  const wanted = (await listVersionFacts(context.db, access))
    .filter((version) => !known.has(version.id) && access.includes(audienceOf(version)))
    .sort((a, b) => Number(a.base_id !== null) - Number(b.base_id !== null));
  const page = await loadPage(context, wanted);
  return { versions: page.versions, hasMore: page.count < wanted.length };
}

/** The user's own versions that are not in the form which their keyring asks for. */
export async function readUnconverted(
  context: Context,
  userId: string,
  after: Partial<VersionKey>,
): Promise<VersionPage> {
  const keyId = (await readActiveKeyId(context.db, userId)) ?? null;
  const wanted = await listVersionsNotUnder(context.db, userId, keyId, after);
  return { versions: (await loadPage(context, wanted)).versions, hasMore: wanted.length > 0 };
}

/** The first `count` of them fill a page. One that was thinned out meanwhile is left out. */
async function loadPage({ db, now }: Context, wanted: VersionFacts[]) {
  const { batchVersions, batchBytes } = LIMITS.history;
  const [versions, time]: [VersionPage['versions'], string] = [[], now().toISOString()];
  let [count, bytes] = [0, 0];
  for (const facts of wanted.slice(0, batchVersions)) {
    bytes += facts.bytes;
    if (versions.length > 0 && bytes > batchBytes) break;
    count++;
    const row = await findVersion(db, facts);
    // An id can be taken again once it is free, and this row's audience has not been checked.
    if (row?.audience !== facts.audience) continue;
    versions.push({
      noteId: row.item_id,
      id: row.id,
      baseId: row.base_id ?? undefined,
      audience: audienceOf(row),
      keyId: row.key_id ?? undefined,
      epoch: row.epoch ?? undefined,
      data: row.data,
      age: ageOf(row.replaced_at, time),
      removalAge: row.removed_at === null ? undefined : ageOf(row.removed_at, time),
      length: row.length,
    });
  }
  return { versions, count };
}
