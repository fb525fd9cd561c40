import { View } from 'react-native';
import Svg, {
  Circle,
  Ellipse,
  FeGaussianBlur,
  Filter,
  G,
  Path,
  Rect,
} from 'react-native-svg';

const PEOPLE = {
  practitioner: {
    wall: '#CBD9EC',
    skin: '#C68A64',
    hair: '#2B1D16',
    top: '#1E4E9B',
  },
  client: { wall: '#E7DCCB', skin: '#E8B796', hair: '#6B3F23', top: '#3F7565' },
};

/** A drawing of someone in a room, in place of video. */
export default function StreamView({ stream, fit, style }) {
  const { wall, skin, hair, top } = PEOPLE[stream.person];
  return (
    <View style={style} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 300 400"
        preserveAspectRatio={
          fit === 'contain' ? 'xMidYMid meet' : 'xMidYMid slice'
        }
      >
        <Filter id="blur">
          <FeGaussianBlur stdDeviation="14" />
        </Filter>
        <Rect width="300" height="400" fill={wall} />
        <G filter={stream.blurred ? 'url(#blur)' : undefined}>
          <Rect x="20" y="60" width="90" height="110" rx="4" fill="#FFFFFF" />
          <Rect x="28" y="68" width="74" height="94" fill="#A9CFEF" />
          <Circle cx="80" cy="94" r="11" fill="#FCE7A6" />
          <Path d="M28 162l28-44 22 28 10-12 14 28z" fill="#6E9F7B" />
          <Ellipse cx="238" cy="226" rx="12" ry="44" fill="#5E9169" />
          <Ellipse cx="260" cy="236" rx="11" ry="34" fill="#79A97F" />
          <Path d="M224 262h50l-8 50h-34z" fill="#B8714F" />
        </G>
        <Rect x="100" y="140" width="100" height="134" rx="50" fill={hair} />
        <Path d="M44 400c0-84 38-118 106-118s106 34 106 118z" fill={top} />
        <Rect x="133" y="236" width="34" height="64" rx="17" fill={skin} />
        <Ellipse cx="150" cy="206" rx="39" ry="47" fill={skin} />
        <Path
          d="M108 200c0-62 84-62 84 0-20-4-40-14-50-28-6 14-20 24-34 28z"
          fill={hair}
        />
        <Circle cx="135" cy="208" r="3" fill={hair} />
        <Circle cx="165" cy="208" r="3" fill={hair} />
        <Path
          d="M138 228q12 10 24 0"
          stroke={hair}
          strokeWidth="2.5"
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}
