import { useCallback, useEffect, useRef, useState } from 'react';

// A camera that never started never reports that it stopped.
const STOP_TIMEOUT_MS = 2000;

/**
 * The preview and the call cannot share the camera. `handOver(task)` stops the
 * preview, waits until the camera is free, and then runs the task.
 */
export default function useCameraPreview(isWanted) {
  const [isHandingOver, setIsHandingOver] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const holdsCamera = useRef(false);
  const onFree = useRef(null);
  const active = isWanted && !isHandingOver;

  useEffect(() => {
    if (active) {
      holdsCamera.current = true;
    }
  }, [active]);

  const onStopped = useCallback(() => {
    holdsCamera.current = false;
    onFree.current?.();
  }, []);

  // The system also stops the preview, in the background, and starts it again.
  const onStarted = useCallback(() => {
    holdsCamera.current = true;
    setHasFailed(false);
  }, []);

  const onError = useCallback(() => setHasFailed(true), []);

  function cameraFreed() {
    return new Promise(resolve => {
      const timer = setTimeout(resolve, STOP_TIMEOUT_MS);
      onFree.current = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  async function handOver(task) {
    setIsHandingOver(true);
    try {
      if (holdsCamera.current) {
        await cameraFreed();
      }
      await task();
    } finally {
      setIsHandingOver(false);
    }
  }

  return {
    preview: { active, onStarted, onStopped, onError },
    hasFailed,
    handOver,
  };
}
