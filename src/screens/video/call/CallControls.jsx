import { StyleSheet, View } from 'react-native';
import { toast } from '../../../components/common';
import { colors, radii, space } from '../../../theme';
import CallButton from '../CallButton';
import CallSwitch from '../CallSwitch';
import useCall from '../useCall';

export default function CallControls({ onEnd }) {
  const { call, calls } = useCall();

  const flipCamera = () =>
    calls
      .flipCamera()
      .catch(() => toast.error('The other camera did not start.'));
  const setBlur = on =>
    calls
      .setBlur(on)
      .catch(() => toast.error('Background blur did not change. Try again.'));

  return (
    <View style={styles.bar}>
      <CallSwitch
        name="microphone"
        value={call.microphoneOn}
        onChange={calls.setMicrophone}
      />
      <CallSwitch
        name="camera"
        value={call.cameraOn}
        onChange={calls.setCamera}
        disabled={!call.hasCamera}
      />
      <CallButton
        label="Flip camera"
        icon="camera-flip"
        disabled={!call.cameraOn}
        onPress={flipCamera}
      />
      {calls.canBlur && (
        <CallSwitch
          name="blur"
          value={call.blurOn}
          onChange={setBlur}
          disabled={!call.hasCamera}
        />
      )}
      <CallSwitch
        name="speaker"
        value={call.speakerOn}
        onChange={calls.setSpeaker}
      />
      <CallButton label="End" icon="phone-hangup" danger onPress={onEnd} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: space.md,
    borderRadius: radii.round,
    backgroundColor: colors.callPlate,
  },
});
