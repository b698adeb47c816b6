export { entryOf, FormatError, IMPORT_LIMITS, SOURCES } from '@shn/formats';
export type {
  Entry,
  ExportFormat,
  FormatErrorCode,
  InputFile,
  Sink,
  Skipped,
  SkipReason,
  Source,
  Zips,
} from '@shn/formats';
export { exportNotes, type ExportOptions, type ExportSummary } from './export';
export { importNotes, type ImportOptions, type ImportProgress, type ImportSummary } from './import';
export type { ExportScope } from './selection';
