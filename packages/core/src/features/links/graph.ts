import { sql, type Queries } from '../../store';
import { NOTE_NAME } from '../../store/note-index';
import { loadLiveTree } from '../notebooks/tree';
import { noteTitled } from '../notes/titles';
import { matchingNotes } from '../search/match';

export interface GraphQuery {
  /** Only the notes within two links of this one. */
  around?: string;
  /** Only the notes that this search finds. */
  filter?: string;
  hidesOrphans?: boolean;
}

export interface Graph {
  /** `group` is an index into `notebooks`, or -1. */
  nodes: { id: string; title: string; group: number }[];
  /** Pairs of indexes into `nodes`, each once whichever way the links run. */
  edges: [number, number][];
  /** The titles of the top-level notebooks. */
  notebooks: string[];
}

const LOCAL_DEPTH = 2;

type Pair = [row: number, row: number];

export async function loadGraph(db: Queries, query: GraphQuery, now: Date): Promise<Graph> {
  const { around, filter, hidesOrphans } = query;
  let notes = await db.all<{ row: number; id: string; title: string; notebookId: string | null }>(
    sql`SELECT row, id, ${NOTE_NAME} AS title, notebook_id AS notebookId
      FROM notes WHERE +state = 'live' ORDER BY row`,
  );
  let pairs = await loadPairs(db);
  const keep = (rows: Set<number>) => {
    notes = notes.filter(({ row }) => rows.has(row));
    pairs = pairs.filter((pair) => pair.every((row) => rows.has(row)));
  };

  keep(new Set(notes.map(({ row }) => row)));
  const centre = notes.filter(({ id }) => id === around).map(({ row }) => row);
  if (around) keep(neighbourhood(centre, pairs));
  if (filter?.trim()) {
    const { from } = await matchingNotes(db, filter, now);
    keep(new Set([...centre, ...(await db.column<number>(sql`SELECT row ${from}`))]));
  }
  if (hidesOrphans) keep(new Set([...centre, ...pairs.flat()]));

  const tree = await loadLiveTree(db);
  const notebooks = [...new Set(tree.map(({ path }) => path[0] ?? ''))];
  const groups = new Map(tree.map(({ id, path }) => [id, notebooks.indexOf(path[0] ?? '')]));
  const indexes = new Map(notes.map(({ row }, index) => [row, index]));
  return {
    nodes: notes.map(({ id, title, notebookId }) => ({
      ...{ id, title },
      group: groups.get(notebookId ?? '') ?? -1,
    })),
    edges: pairs.map((pair) => pair.map((row) => indexes.get(row)) as [number, number]),
    notebooks,
  };
}

async function loadPairs(db: Queries): Promise<Pair[]> {
  const rows = await db.all<{ low: number; high: number }>(sql`
    WITH resolved AS MATERIALIZED (
      SELECT note_row, (
        SELECT row FROM notes
        WHERE id = iif(kind = 'id', target, ${noteTitled(sql`target`, sql`source.id`)})) AS linked
      FROM links CROSS JOIN notes AS source ON source.row = note_row)
    SELECT DISTINCT min(note_row, linked) AS low, max(note_row, linked) AS high
    FROM resolved WHERE linked != note_row`);
  return rows.map(({ low, high }) => [low, high]);
}

function neighbourhood(start: number[], pairs: Pair[]): Set<number> {
  let reached = new Set(start);
  for (let step = 0; step < LOCAL_DEPTH; step++) {
    const touching = pairs.filter((pair) => pair.some((row) => reached.has(row)));
    reached = new Set([...reached, ...touching.flat()]);
  }
  return reached;
}
