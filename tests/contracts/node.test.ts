import { openPorts } from '@shn/cli/platform';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../support/folders';
import { PORT_CONTRACT } from './ports';

test.each(Object.entries(PORT_CONTRACT))(
  'the Node adapters: %s',
  async (_name, { run, expected }) => {
    expect(await run(openPorts(temporaryFolder()))).toEqual(expected);
  },
);
