import type { Migration } from 'kysely';

export const displayNames: Migration = {
  async up({ schema }) {
    await schema.alterTable('users').addColumn('display_name', 'varchar(255)').execute();
  },
};
