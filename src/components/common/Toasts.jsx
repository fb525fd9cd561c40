import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { radii, shadows, tones, type } from '../../theme';
import Icon from './Icon';

// Below the header, so that a toast never blocks the way back.
const HEADER_CLEARANCE = 66;

const tinted = tone => ({ backgroundColor: tone.fill, borderColor: tone.text });

const LOOK = {
  style: { borderRadius: radii.card, borderWidth: 1, ...shadows.raised },
  titleStyle: { ...type.strong, fontWeight: 'normal' },
  success: tinted(tones.green),
  info: tinted(tones.blue),
  error: tinted(tones.red),
};

const ICONS = {
  success: <Icon name="check-circle" size={20} color={tones.green.text} />,
  info: <Icon name="information" size={20} color={tones.blue.text} />,
  error: <Icon name="alert-circle" size={20} color={tones.red.text} />,
};

export default function Toasts() {
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      offset={top + HEADER_CLEARANCE}
      position="top-center"
      theme="light"
      visibleToasts={1}
      // Its own window on iOS would be drawn over the lock.
      fullWindowOverlay={false}
      toastOptions={LOOK}
      icons={ICONS}
    />
  );
}
