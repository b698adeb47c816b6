import { test } from 'vitest';
import { Random } from '../simulation/random';
import { parseSeeds } from '../support/seeds';
import * as client from './client-stories';
import { tellWithKill } from './killer';
import * as server from './server-stories';

/** Seeds take these in turn. The first five cover each kind of work, and are part of `npm test`. */
const STORIES = Object.entries({
  'the server, saving': server.saving,
  'the client, uploading': client.uploading,
  'the client, importing': client.importing,
  'the server, converting to encryption': server.converting,
  'the client, migrating': client.migrating,
  'the client, saving': client.saving,
  'the client, downloading': client.downloading,
  'the server, syncing': server.syncing,
  'the client, turning encryption on': client.enablingEncryption,
  'the client, converting to encryption': client.converting,
  'the server, migrating': server.migrating,
});

for (const seed of parseSeeds(process.env.SHN_SEEDS ?? '1-5')) {
  const percent = new Random(seed).below(100);
  const [name, story] = STORIES[(seed - 1) % STORIES.length] as (typeof STORIES)[number];

  test(`seed ${seed} kills ${name}, at ${percent}%`, { timeout: 180_000 }, () =>
    tellWithKill(story, percent / 100),
  );
}
