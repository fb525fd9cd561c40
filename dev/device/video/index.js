import createCameraPreview from './createCameraPreview.jsx';
import createProvider from './createProvider.js';
import StreamView from './StreamView.jsx';

/**
 * Video with no camera, microphone or network behind it. `hardware` says what
 * a phone would be doing, and setting its first fields changes what it allows.
 */
export default function createVideo() {
  const hardware = {
    cameraAllowed: true,
    microphoneAllowed: true,
    usedByAnotherApp: false,
    blurWorks: true,
    previewHoldsCamera: false,
    inCallMode: false,
    speakerOn: true,
  };

  const read = () => ({
    camera: hardware.cameraAllowed,
    microphone: hardware.microphoneAllowed,
  });

  return {
    hardware,
    provider: createProvider(hardware),
    permissions: { read, request: async () => read() },
    callMode: {
      async start() {
        Object.assign(hardware, { inCallMode: true, speakerOn: true });
      },
      async stop() {
        hardware.inCallMode = false;
      },
      setSpeaker(on) {
        hardware.speakerOn = on;
      },
    },
    CameraPreview: createCameraPreview(hardware),
    StreamView,
  };
}
