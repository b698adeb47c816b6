import { PORT_CONTRACT } from '@shn/core/self-check';
import { openDatabase } from '../src/platform/database';
import { network } from '../src/platform/network';
import { openPorts } from '../src/platform/ports';
import { setAirplaneMode } from './native/phone';

test.each(Object.entries(PORT_CONTRACT))(
  'the phone adapters: %s',
  async (_name, { run, expected }) => {
    const ports = await openPorts(jest.fn());

    expect(await run(ports)).toEqual(expected);
  },
);

test('a link that is reported again, as for its strength, is no reconnection', () => {
  const listener = jest.fn();
  const stop = network.onReconnect(listener);

  for (const isOn of [false, false, false, true, false]) setAirplaneMode(isOn);
  stop();

  expect(listener).toHaveBeenCalledTimes(2);
});

test('the text after a NUL character is kept', async () => {
  const database = await openDatabase('scratch.sqlite');

  expect(await database.query('SELECT ? AS text', ['before\0after'])).toEqual([
    { text: 'before\uFFFDafter' },
  ]);
});
