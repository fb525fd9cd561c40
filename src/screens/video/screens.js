import VideoCallScreen from './call/VideoCallScreen';
import VideoRoomScreen from './room/VideoRoomScreen';
import VideoRoomsScreen from './VideoRoomsScreen';

export default {
  VideoRooms: VideoRoomsScreen,
  VideoRoom: VideoRoomScreen,
  VideoCall: VideoCallScreen,
};
