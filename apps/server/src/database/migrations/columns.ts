import type { ColumnBuilderCallback } from 'kysely';

export const required: ColumnBuilderCallback = (column) => column.notNull();
