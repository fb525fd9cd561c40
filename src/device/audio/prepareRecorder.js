import { RECORDING_BITS_PER_SEC } from '@chicory/domain/scribe';
import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import { RECORDING_MODE } from './modes';

// ADTS plays to its last whole frame after a crash, where an m4a would be lost.
// The recorder's constructor takes a platform's options beside the common ones.
const OPTIONS = {
  extension: '.aac',
  directory: 'document',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: RECORDING_BITS_PER_SEC,
  isMeteringEnabled: true,
  ...Platform.select({
    android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
    ios: {
      outputFormat: IOSOutputFormat.MPEG4AAC,
      audioQuality: AudioQuality.HIGH,
      bitRateStrategy: 'constant',
    },
  }),
};

/**
 * A recorder for one file. It has no pause, because iOS restarts a paused
 * recorder by itself when a phone call ends.
 */
export default async function prepareRecorder() {
  await setAudioModeAsync(RECORDING_MODE);
  const recorder = new AudioModule.AudioRecorder(OPTIONS);
  let subscription;
  try {
    await recorder.prepareToRecordAsync();
  } catch (error) {
    recorder.release();
    throw error;
  }

  return {
    /** Within the documents folder, whose own path changes with iOS updates. */
    file: recorder.uri.split('/').slice(-2).join('/'),

    /** `onEnd` hears an end that `stop` did not cause. */
    record({ limitSec, onEnd }) {
      subscription = recorder.addListener('recordingStatusUpdate', status => {
        if (status.isFinished) {
          onEnd({ failed: status.hasError || status.mediaServicesDidReset });
        }
      });
      recorder.record({ forDuration: limitSec });
    },

    // On iOS the status still says "recording" during a phone call.
    read: () => ({
      isRecording: recorder.isRecording,
      seconds: recorder.currentTime,
      decibels: recorder.getStatus().metering,
    }),

    async stop() {
      subscription?.remove();
      try {
        await recorder.stop();
      } finally {
        recorder.release();
      }
    },
  };
}
