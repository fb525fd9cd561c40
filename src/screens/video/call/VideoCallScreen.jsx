import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useDevice from '../../../hooks/useDevice';
import { colors, space } from '../../../theme';
import CallSwitch from '../CallSwitch';
import useCall from '../useCall';
import CallControls from './CallControls';
import CallHeader from './CallHeader';
import CallStatus from './CallStatus';
import ContactSheet from './ContactSheet';
import EndSheet from './EndSheet';
import SelfView from './SelfView';
import WaitingList from './WaitingList';

export default function VideoCallScreen({ route, navigation }) {
  const { roomId } = route.params;
  const { StreamView } = useDevice().video;
  const { call } = useCall();
  const insets = useSafeAreaInsets();
  const [sheet, setSheet] = useState(null);
  const [isUncropped, setIsUncropped] = useState(false);
  const isInside = call.joined && call.roomId === roomId;

  useFocusEffect(
    useCallback(() => {
      if (!isInside) {
        navigation.replace('VideoRoom', { roomId });
      }
    }, [isInside, navigation, roomId]),
  );

  if (!isInside) {
    return <View style={styles.stage} />;
  }

  const { room } = call;
  const seesClient = call.connected && call.remoteCameraOn;
  return (
    <View style={[styles.stage, { paddingBottom: insets.bottom + space.md }]}>
      {seesClient && (
        <StreamView
          stream={call.remoteStream}
          fit={isUncropped ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      )}
      <CallHeader room={room} onShowContact={() => setSheet('contact')} />
      <View style={styles.corners}>
        <SelfView />
        {seesClient && (
          <CallSwitch
            name="wholePicture"
            value={isUncropped}
            onChange={setIsUncropped}
          />
        )}
      </View>
      <ScrollView contentContainerStyle={styles.middle}>
        {!seesClient && <CallStatus room={room} />}
        <WaitingList room={room} />
      </ScrollView>
      <CallControls onEnd={() => setSheet('end')} />
      <ContactSheet
        room={room}
        visible={sheet === 'contact'}
        onClose={() => setSheet(null)}
      />
      <EndSheet
        roomId={roomId}
        visible={sheet === 'end'}
        onClose={() => setSheet(null)}
      />
    </View>
  );
}

VideoCallScreen.options = { animation: 'fade' };

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    gap: space.md,
    padding: space.md,
    backgroundColor: colors.callStage,
  },
  corners: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
  middle: { flexGrow: 1, justifyContent: 'flex-end', gap: space.md },
});
