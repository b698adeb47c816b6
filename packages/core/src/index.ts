export {
  keyStoreIn,
  nodeStylePrimitives,
  nonExtractableKeyStore,
  webPrimitives,
} from '@shn/crypto';
export { findTerms, type SearchTerm } from '@shn/markdown/text';
export type { SetAsideNotes } from './account/account';
export type { Connection } from './account/connection';
export type { Operator } from './account/operator';
export type { Owner } from './account/ownership';
export type { NotesChoice, OtherAccountQuestion, SignInAnswers } from './account/sign-in-plan';
export type { Attachment, FileState, StuckFile } from './attachments/attachments';
export type { NewFile } from './attachments/copy-in';
export type { Board, BoardRef, Card, CardPlace, Column } from './boards/board';
export { NoteBoard } from './boards/note-board';
export type { Conflict, Resolution } from './conflicts/conflicts';
export { CONFLICTS_NOTEBOOK_ID } from './conflicts/copies';
export { createCore, type Core } from './core';
export { RollingLog } from './diagnostics/log';
export { compareTexts, type DiffRow, type Span } from './diff/compare';
export type { Encryption, KeyNotices } from './encryption/encryption';
export type { IncidentKind } from './encryption/incidents';
export type { KeyChange } from './encryption/key-state';
export type { EncryptionMode } from './encryption/keychain';
export { ratePassword } from './encryption/password-strength';
export type { EncryptionStatus } from './encryption/status';
export { CoreError, hasCode } from './errors';
export { neverGivingWay, takingTurns } from './giving-way';
export type { GraphQuery } from './links/graph';
export { addDays, localDate, startOfDay } from './model/dates';
export type { LiveSession } from './live/session';
export { nameKey } from './model/names';
export type { NoteText } from './model/text';
export type { NotePayload } from './model/payloads';
export type { Notebook } from './notebooks/notebooks';
export { subtreeOf } from './notebooks/tree';
export type { NoteDetails } from './notes/details';
export type { NoteDraft } from './notes/draft';
export { NOTE_SORTS, type NoteScope, type NoteSort, type NoteSummary } from './notes/list';
export type { NewNote } from './notes/create';
export type { TextEdit } from './notes/save-text';
export type * from './ports';
export type { PublicLink } from './publishing/publishing';
export type { Alarm } from './reminders/reminders';
export { completeQuery } from './search/completion';
export { isQueryCutShort, termsOf } from './search/query';
export type { SavedSearch } from './search/search';
export { isLoopback } from './server/address';
export { DOWNLOAD_CHOICES, SYNC_INTERVAL_MINUTES, type SettingsValues } from './settings/settings';
export type { Contact, NoteSharing } from './sharing/overview';
export type { Change, Topic } from './store/transaction';
export type { SyncStanding } from './sync/standing';
export { systemClock } from './system-clock';
export type { Tag } from './tags/tags';
export { fromPlainRule, REPEAT_UNITS, toPlainRule, type PlainRule } from './todos/plain-rule';
export { WEEKDAYS } from './todos/rule';
export { ruleOf } from './todos/series';
export type { Selection } from './trash/trash';
