import { NOT_CONNECTED } from '@chicory/domain/call/connectToPeer';

/** A VideoProvider that connects at once, to a drawing. Unlike the real one, it can blur. */
export default function createProvider(hardware) {
  let current = null;
  let report = null;

  async function open({ withCamera, onChange }) {
    if (hardware.usedByAnotherApp || hardware.previewHoldsCamera) {
      throw new Error('The camera is in use.');
    }
    report = changes => {
      current = { ...current, ...changes };
      onChange(changes);
    };
    report({
      ...NOT_CONNECTED,
      localStream: { person: 'practitioner' },
      hasCamera: withCamera,
      cameraOn: withCamera,
      microphoneOn: true,
      frontCamera: true,
      blurOn: false,
    });

    return {
      connect: () =>
        report({ connected: true, remoteStream: { person: 'client' } }),
      receive() {},
      disconnect: () => report(NOT_CONNECTED),
      setCamera: cameraOn => report({ cameraOn }),
      setMicrophone: microphoneOn => report({ microphoneOn }),
      setFrontCamera: async frontCamera => report({ frontCamera }),
      async setBlur(blurOn) {
        if (!hardware.blurWorks) {
          throw new Error('The blur processor failed.');
        }
        report({
          blurOn,
          localStream: { person: 'practitioner', blurred: blurOn },
        });
      },
      close() {
        current = null;
        report = null;
      },
    };
  }

  return {
    canBlur: true,
    open,
    /** How the open camera and microphone stand, or null once they are released. */
    current: () => current,
    /** Plays the other side or the line: {connected}, {remoteCameraOn} or {remoteMicrophoneOn}. */
    pretend: changes => report?.(changes),
  };
}
