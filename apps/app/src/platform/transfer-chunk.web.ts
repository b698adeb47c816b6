// One chunk for all of it: what two chunks share, Metro loads at start-up.
export { exportNotes, importNotes } from '@shn/core/transfer';
export { portableZips } from '@shn/core/transfer/zip';
