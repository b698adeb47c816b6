export {
  keyStoreIn,
  nodeStylePrimitives,
  nonExtractableKeyStore,
  webPrimitives,
} from '@shn/crypto';
export { findTerms, linkTo, noteName, type SearchTerm } from '@shn/markdown/text';
export type { SetAsideNotes } from './features/account/account';
export type { Connection } from './trust/account';
export type { Operator } from './features/account/operator';
export type { Owner } from './trust/account';
export type {
  NotesChoice,
  OtherAccountQuestion,
  SignInAnswers,
} from './features/account/sign-in-plan';
export type { Attachment, FileState, StuckFile } from './features/attachments/attachments';
export type { NewFile } from './sync/files/copy-in';
export type { Board, BoardRef, Card, CardPlace, Column } from './features/boards/board';
export { NoteBoard } from './features/boards/note-board';
export type { Conflict, Resolution } from './features/conflicts/conflicts';
export { CONFLICTS_NOTEBOOK_ID, hasFixedId } from './model/items';
export type { DailyNote } from './features/daily/daily';
export { createCore, type Core } from './core';
export { RollingLog } from './features/diagnostics/log';
export { compareTexts, type DiffRow, type Span } from './model/diff/compare';
export type { Encryption, KeyNotices } from './features/encryption/encryption';
export type { IncidentKind } from './model/trust';
export type { KeyChange } from './trust/key-state';
export type { EncryptionMode } from './model/trust';
export { ratePassword } from './features/encryption/password-strength';
export type { EncryptionStatus } from './features/encryption/status';
export type { PastVersion } from './features/history/history';
export { CoreError, hasCode } from './model/errors';
export { neverGivingWay, takingTurns } from './model/giving-way';
export type { GraphQuery } from './features/links/graph';
export { addDays, localDate, startOfDay } from './model/dates';
export type { LiveSession } from './features/live/session';
export { nameKey } from './model/names';
export type { NoteText } from './model/text';
export type { NotePayload } from './model/payloads';
export type { Notebook } from './features/notebooks/notebooks';
export type { MoveEffect } from './features/notebooks/move-effect';
export { subtreeOf, type Selection } from './features/notebooks/tree';
export type { Invitation } from './sync/state/invitations';
export type { KnownPerson } from './features/people/people';
export type { NoteDetails } from './features/notes/details';
export type { NoteDraft } from './features/notes/draft';
export type { UnfinishedDrawing } from './features/notes/drawings';
export { NOTE_SORTS, type NoteSort } from './store/settings';
export { type NoteScope, type NoteSummary } from './features/notes/list';
export type { NewNote } from './features/notes/create';
export type { TextEdit } from './features/notes/save-text';
export type * from './model/ports';
export type { PublicLink } from './features/publishing/publishing';
export type { Alarm } from './features/reminders/reminders';
export { completeQuery } from './features/search/completion';
export { isQueryCutShort, termsOf } from './features/search/query';
export type { SavedSearch } from './features/search/search';
export { isLoopback } from './sync/server/address';
export {
  DOWNLOAD_CHOICES,
  LINE_WIDTHS,
  TYPEFACES,
  SYNC_INTERVAL_MINUTES,
  type SettingsValues,
} from './store/settings';
export type { Contact, NoteSharing, SharedThing } from './features/sharing/overview';
export type { Change, Topic } from './store/transaction';
export type { SyncStanding } from './sync/standing';
export type { KeptNote } from './sync/state/kept-notes';
export type { LostAccess } from './sync/state/lost-access';
export { systemClock } from './system-clock';
export type { Reach } from './features/tags/in-text';
export { parentsOf } from './features/tags/nesting';
export type { TagRename } from './features/tags/renaming';
export type { CountedTag, Tag, Undo } from './features/tags/tags';
export { nameInTagId, tagIdForName } from './store/tag-ids';
export {
  fromPlainRule,
  REPEAT_UNITS,
  toPlainRule,
  type PlainRule,
} from './features/todos/plain-rule';
export { WEEKDAYS } from './features/todos/rule';
export { ruleOf } from './features/todos/series';
export { tagNameOf } from './features/tags/tags';
