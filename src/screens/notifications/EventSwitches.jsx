import { Section, SettingsRow, toast, Toggle } from '../../components/common';
import useCan from '../../hooks/useCan';
import useOnline from '../../hooks/useOnline';
import { useSetNotificationPreferenceMutation } from '../../store/notificationsApi';

const TITLES = {
  booking_new: 'New bookings',
  booking_cancelled: 'Cancelled bookings',
  booking_rescheduled: 'Rescheduled bookings',
  message: 'New messages',
  video_waiting: 'Clients waiting for video',
};

const NOT_SET_UP = 'Not set up for your practice';

/** A channel with an `obstacle` cannot deliver, so it shows as off. */
function describeChannels(isSetUp, phone) {
  const noNumber = phone ? null : 'Add your number first';
  return [
    {
      channel: 'push',
      label: 'Push',
      icon: 'bell-outline',
      hint: isSetUp.push ? null : 'While Chicory is open',
    },
    {
      channel: 'email',
      label: 'Email',
      icon: 'email-outline',
      obstacle: isSetUp.email ? null : NOT_SET_UP,
    },
    {
      channel: 'sms',
      label: 'Text',
      icon: 'message-text-outline',
      obstacle: isSetUp.sms ? noNumber : NOT_SET_UP,
    },
  ];
}

export default function EventSwitches({ preference, isSetUp, phone }) {
  const online = useOnline();
  const canHoldVideo = useCan('holdVideo');
  const [setPreference] = useSetNotificationPreferenceMutation();
  const { event } = preference;

  if (event === 'video_waiting' && !canHoldVideo) {
    return null;
  }
  return (
    <Section title={TITLES[event]}>
      {describeChannels(isSetUp, phone).map(
        ({ channel, label, icon, hint, obstacle }) => (
          <SettingsRow
            key={channel}
            icon={icon}
            label={label}
            hint={obstacle ?? hint}
            right={
              <Toggle
                label={`${TITLES[event]}: ${label}`}
                value={preference[channel] && !obstacle}
                disabled={!online || Boolean(obstacle)}
                onChange={enabled =>
                  setPreference({ event, channel, enabled })
                    .unwrap()
                    .catch(toast.failure)
                }
              />
            }
          />
        ),
      )}
    </Section>
  );
}
