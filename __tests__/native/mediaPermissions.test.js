import { VisionCamera } from 'react-native-vision-camera';
import {
  askForCamera,
  askForMicrophone,
} from '../../src/device/mediaPermissions';

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));

/** Returns the system's prompt, which the user refuses. */
function setPermissions(status) {
  const prompt = jest.fn().mockResolvedValue(false);
  Object.assign(VisionCamera, {
    cameraPermissionStatus: status,
    microphonePermissionStatus: status,
    requestCameraPermission: prompt,
    requestMicrophonePermission: prompt,
  });
  return prompt;
}

describe.each([
  ['camera', askForCamera],
  ['microphone', askForMicrophone],
])("asking for the phone's %s", (name, ask) => {
  test('opens no prompt once it is allowed', async () => {
    const prompt = setPermissions('authorized');

    expect(await ask()).toBe(true);
    expect(prompt).not.toHaveBeenCalled();
  });

  test("gives the user's answer until then", async () => {
    const prompt = setPermissions('not-determined');

    expect(await ask()).toBe(false);
    expect(prompt).toHaveBeenCalledTimes(1);
  });
});
