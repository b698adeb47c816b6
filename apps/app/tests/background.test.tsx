import { screen } from '@testing-library/react-native';
import { EMAIL } from '../../../tests/support/account';
import { newProfile, serve } from '../../../tests/support/command';
import { runBackgroundTasks } from './native/expo-background-task';
import { phone, setAirplaneMode } from './native/phone';
import { find, launch, press, startConnected, startLocally, startNote } from './support/app';

test('a device with no server asks for no background time', async () => {
  await startLocally();
  await find('New notebook');
  expect([...phone.backgroundTasks]).toEqual([]);
});

test('the system’s task syncs both ways with the app closed, and beside it', async () => {
  const [server, laptop] = [await serve(), newProfile()];
  try {
    await server.addUser(EMAIL);
    await laptop.ok(['login', server.url, EMAIL]);
    await startConnected(server.url);
    expect(await runBackgroundTasks()).toEqual(['success']);
    setAirplaneMode(true);
    await startNote('From the phone', 'Written on the train');
    await press('Back');
    await find(/^From the phone/);
    screen.unmount();
    await laptop.ok(['add', 'From the laptop']);
    await laptop.ok(['sync']);
    expect(await runBackgroundTasks()).toEqual(['failed']);

    setAirplaneMode(false);
    expect(await runBackgroundTasks()).toEqual(['success']);

    await laptop.ok(['sync']);
    expect(await laptop.ok(['ls'])).toContain('From the phone');
    setAirplaneMode(true);
    launch();
    await find(/^From the laptop/);
  } finally {
    await server.stop();
  }
});
