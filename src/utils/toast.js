import { AccessibilityInfo } from 'react-native';
import { toast as sonner } from 'sonner-native';
import messageOf from './messageOf';

function show(outcome, message) {
  sonner[outcome](message);
  AccessibilityInfo.announceForAccessibility(message);
}

export default {
  success: message => show('success', message),
  info: message => show('info', message),
  error: message => show('error', message),
  failure(error) {
    // The store has already said "Updated elsewhere".
    if (error.kind !== 'stale') {
      show('error', messageOf(error));
    }
  },
  dismiss: () => sonner.dismiss(),
};
