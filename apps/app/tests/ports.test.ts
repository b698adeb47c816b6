import { PORT_CONTRACT } from '../../../tests/contracts/ports';
import { openPorts } from '../src/platform/ports';

test.each(Object.entries(PORT_CONTRACT))(
  'the phone adapters: %s',
  async (_name, { run, expected }) => {
    const ports = await openPorts({ onWaiting: jest.fn(), giveUp: jest.fn() });

    expect(await run(ports)).toEqual(expected);
  },
);
