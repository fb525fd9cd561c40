import { Linking } from 'react-native';
import links from '../../src/device/links';

const NUMBER = 'tel:4165550142';

describe('a link that the phone did not open', () => {
  beforeEach(() => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  });

  test('is no failure when the user cancelled the call', async () => {
    Linking.canOpenURL.mockResolvedValue(true);

    await expect(links.open(NUMBER)).resolves.toBeUndefined();
  });

  test('is a failure when no app takes it', async () => {
    Linking.canOpenURL.mockResolvedValue(false);

    await expect(links.open(NUMBER)).rejects.toThrow('Unable to open URL');
  });
});
