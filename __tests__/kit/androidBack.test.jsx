import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createClinic, openApp, press, type } from '../support';

/** Android's back button: the latest listener goes first, and may keep the press. */
function fitBackButton() {
  let listeners = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((event, listener) => {
      listeners = [listener, ...listeners];
      return {
        remove() {
          listeners = listeners.filter(other => other !== listener);
        },
      };
    });
  return () => act(async () => listeners.some(listener => listener()));
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('Android’s back button closes only the top sheet', async () => {
  await openApp((await createClinic()).owner, { route: 'Availability' });
  const pressBack = fitBackButton();
  await press('Set weekly hours');
  await press(/^Location,/);

  await pressBack();

  expect(screen.getByRole('heading', { name: 'Add hours' })).toBeOnTheScreen();
});

test('Android’s back button asks before it leaves an edited form', async () => {
  const pressBack = fitBackButton();
  await openApp((await createClinic()).owner, { route: 'ClientForm' });
  await type('First name', 'Mael');

  await pressBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
