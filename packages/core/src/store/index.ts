// What any layer above needs in order to read and write items. Sync also uses the outbox directly.
export { batchScale, inBatches } from './batches';
export { DeviceValue } from './device-value';
export { deleteItems, editFilings, editItems, putItems } from './edit';
export { ALL_ITEMS, factOf, fieldOf, itemsIn, itemsWhere, PLACED_ITEMS, spaceOf } from './items';
export { loadPayload, loadPayloads, loadVersions, requireNote } from './items';
export { among, anyOf, except, join, raw, setOf, sql, type Queries, type Sql } from './sql';
export { explainDiskFull, Store } from './store';
export type { Before, Transaction } from './transaction';
