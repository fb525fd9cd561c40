import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import {
  Button,
  Notice,
  PermissionNotice,
  Screen,
} from '../../../components/common';
import CallSwitch from '../CallSwitch';
import useCall from '../useCall';
import PreviewTile from './PreviewTile';
import RoomActions from './RoomActions';
import useCameraPreview from './useCameraPreview';
import useJoinObstacle from './useJoinObstacle';
import useMediaPermissions from './useMediaPermissions';

const EXITS = {
  replaced: {
    title: 'The visit moved to your other device',
    message: 'Join again to bring it back here.',
  },
  hosted: {
    title: 'A colleague is holding this visit',
    message: 'You can join once they have left.',
  },
};

export default function CameraCheck({ room, exit }) {
  const { call, calls } = useCall();
  const allowed = useMediaPermissions();
  const obstacle = useJoinObstacle(room.id);
  const isFocused = useIsFocused();
  const [wantsCamera, setWantsCamera] = useState(true);
  const [microphoneOn, setMicrophoneOn] = useState(true);

  const withCamera = allowed?.camera === true;
  const cameraOn = withCamera && wantsCamera;
  const { preview, hasFailed, handOver } = useCameraPreview(
    cameraOn && isFocused && call.roomId === null,
  );

  const join = () =>
    handOver(() => calls.join(room, { withCamera, cameraOn, microphoneOn }));

  return (
    <Screen
      title="Video visit"
      footer={
        <Button
          label="Join visit"
          icon="video"
          needsNetwork
          disabled={!allowed?.microphone || obstacle !== null}
          onPress={join}
        />
      }
    >
      {obstacle && <Notice tone="amber" icon="microphone" {...obstacle} />}
      {EXITS[exit] && (
        <Notice tone="amber" icon="account-switch" {...EXITS[exit]} />
      )}
      {allowed?.microphone === false && (
        <PermissionNotice
          title="Chicory needs the microphone"
          message="Your client cannot hear you without it. Allow it in Settings to join."
        />
      )}
      {allowed?.camera === false && (
        <PermissionNotice
          title="Chicory cannot use the camera"
          message="Allow it in Settings so your client can see you, or join with sound only."
        />
      )}
      <PreviewTile
        withCamera={withCamera}
        preview={preview}
        hasFailed={hasFailed}
      >
        <CallSwitch
          name="microphone"
          value={microphoneOn}
          onChange={setMicrophoneOn}
        />
        <CallSwitch
          name="camera"
          value={cameraOn}
          onChange={setWantsCamera}
          disabled={!withCamera}
        />
      </PreviewTile>
      <RoomActions room={room} />
    </Screen>
  );
}
