import { PORT_CONTRACT } from '../../../tests/contracts/ports';
import { network } from '../src/platform/network';
import { openPorts } from '../src/platform/ports';
import { setAirplaneMode } from './native/phone';

test.each(Object.entries(PORT_CONTRACT))(
  'the phone adapters: %s',
  async (_name, { run, expected }) => {
    const ports = await openPorts({ onWaiting: jest.fn(), giveUp: jest.fn() });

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
