import { sql, type Sql } from './sql';

/** `notebook` and `tag` count notes outside Trash and Archive; `unsent` counts a note and its filing as one. */
type Kind = 'notebook' | 'tag' | 'unsent';

/** A subquery: the sum of the tallies of a kind whose `subject` meets the condition. */
export function tally(kind: Kind, condition: Sql = sql`TRUE`): Sql {
  return sql`(SELECT coalesce(sum(count), 0) FROM tallies WHERE kind = ${kind} AND ${condition})`;
}

/** `subjects` selects a column named `subject`. */
const raise = (kind: Kind, subjects: string) => `
  INSERT INTO tallies SELECT '${kind}', subject, 1 FROM (${subjects}) WHERE TRUE
  ON CONFLICT DO UPDATE SET count = count + 1;`;
const lower = (kind: Kind, subjects: string) => `
  UPDATE tallies SET count = count - 1 WHERE kind = '${kind}' AND subject IN (${subjects});`;

type Row = 'old' | 'new';
const notebookOf = (note: Row) =>
  `SELECT coalesce(${note}.notebook_id, '') AS subject WHERE ${note}.state = 'live'`;
const tagsOf = (note: Row) =>
  `SELECT tag_id AS subject FROM note_tags WHERE note_row = ${note}.row AND ${note}.state = 'live'`;
const tagIn = (tagging: Row) =>
  `SELECT ${tagging}.tag_id AS subject FROM notes WHERE row = ${tagging}.note_row AND state = 'live'`;
const unlessQueued = (entry: Row) => `
  SELECT '' AS subject FROM (SELECT replace(${entry}.item_id, 'filing-', '') AS id)
  WHERE NOT EXISTS (SELECT 1 FROM outbox WHERE item_id = id)
    AND NOT EXISTS (SELECT 1 FROM outbox WHERE item_id = 'filing-' || id)`;

/**
 * The numbers that screens show all the time, so that reading them costs the same however many
 * notes there are. Triggers keep them, and so no writer can forget to. Part of the first migration.
 */
export const TALLIES_SCHEMA = `
  CREATE TABLE tallies (kind TEXT, subject TEXT, count INTEGER NOT NULL, PRIMARY KEY (kind, subject))
    WITHOUT ROWID;
  CREATE TRIGGER note_added AFTER INSERT ON notes BEGIN ${raise('notebook', notebookOf('new'))} END;
  CREATE TRIGGER note_moved AFTER UPDATE OF state, notebook_id ON notes
    WHEN old.state != new.state OR old.notebook_id IS NOT new.notebook_id BEGIN
    ${lower('notebook', notebookOf('old'))} ${raise('notebook', notebookOf('new'))} END;
  CREATE TRIGGER note_came_or_went AFTER UPDATE OF state ON notes WHEN old.state != new.state BEGIN
    ${lower('tag', tagsOf('old'))} ${raise('tag', tagsOf('new'))} END;
  CREATE TRIGGER tagged AFTER INSERT ON note_tags BEGIN ${raise('tag', tagIn('new'))} END;
  CREATE TRIGGER untagged AFTER DELETE ON note_tags BEGIN ${lower('tag', tagIn('old'))} END;
  CREATE TRIGGER queued BEFORE INSERT ON outbox BEGIN ${raise('unsent', unlessQueued('new'))} END;
  CREATE TRIGGER dequeued AFTER DELETE ON outbox BEGIN ${lower('unsent', unlessQueued('old'))} END;`;

const listedNotebookOf = (note: Row) => `${notebookOf(note)} AND NOT ${note}.archived`;
const listedTagsOf = (note: Row) => `${tagsOf(note)} AND NOT ${note}.archived`;
const listedTagIn = (tagging: Row) => `${tagIn(tagging)} AND NOT archived`;
const CAME_OR_WENT = 'old.state != new.state OR old.archived != new.archived';

/** A later migration's triggers, which leave out archived notes. No row is added both live and archived. */
export const TALLIES_WITHOUT_ARCHIVE = `
  DROP TRIGGER note_moved; DROP TRIGGER note_came_or_went; DROP TRIGGER tagged; DROP TRIGGER untagged;
  CREATE TRIGGER note_moved AFTER UPDATE OF state, archived, notebook_id ON notes
    WHEN ${CAME_OR_WENT} OR old.notebook_id IS NOT new.notebook_id BEGIN
    ${lower('notebook', listedNotebookOf('old'))} ${raise('notebook', listedNotebookOf('new'))} END;
  CREATE TRIGGER note_came_or_went AFTER UPDATE OF state, archived ON notes WHEN ${CAME_OR_WENT} BEGIN
    ${lower('tag', listedTagsOf('old'))} ${raise('tag', listedTagsOf('new'))} END;
  CREATE TRIGGER tagged AFTER INSERT ON note_tags BEGIN ${raise('tag', listedTagIn('new'))} END;
  CREATE TRIGGER untagged AFTER DELETE ON note_tags BEGIN ${lower('tag', listedTagIn('old'))} END;`;
