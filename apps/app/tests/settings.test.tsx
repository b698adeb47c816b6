import { screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';
import { phone } from './native/phone';
import { find, launch, press } from './support/app';

test('the app speaks the phone’s language, until another is chosen', async () => {
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
  phone.locale = 'ar-EG';
  launch();
  await press('استخدام محلي');
  // Arabic has a plural form of its own for none.
  await find('كل الملاحظات، لا ملاحظات');
  expect(forceRtl).toHaveBeenLastCalledWith(true);

  await press('الإعدادات');
  await press(/^اللغة/);
  await press('Deutsch', 'menuitem');

  await find('Einstellungen', 'heading');
  expect(forceRtl).toHaveBeenLastCalledWith(false);
});

test('a scanned code fills in the server, and plain HTTP is warned of', async () => {
  launch(
    `/connect?url=${encodeURIComponent('http://192.168.1.20:8080/notes')}&email=a%2Bb%40example.org`,
  );

  await screen.findByDisplayValue('http://192.168.1.20:8080/notes');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('a+b@example.org');
  expect(screen.getByText(/^This address is not encrypted/)).toBeOnTheScreen();
  expect(phone.calls).toEqual([]);
});
