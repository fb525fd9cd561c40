import { useState } from 'react';
import {
  PermissionNotice,
  QueryView,
  Screen,
  Section,
  SettingsRow,
  Text,
} from '../../components/common';
import { useGetNotificationPreferencesQuery } from '../../store/notificationsApi';
import EventSwitches from './EventSwitches';
import TextNumberSheet from './TextNumberSheet';
import useNotificationsAllowed from './useNotificationsAllowed';

export default function NotificationSettingsScreen() {
  const query = useGetNotificationPreferencesQuery();
  const isAllowed = useNotificationsAllowed();
  const [isEditingNumber, setEditingNumber] = useState(false);

  return (
    <Screen title="Notifications">
      <Text>
        A notification never holds a client’s name or anything about their care.
      </Text>
      {!isAllowed && (
        <PermissionNotice
          title="Notifications are off on this phone"
          message="Allow them in the phone’s settings to get push notifications."
        />
      )}
      <QueryView query={query}>
        {({ events, phone, isSetUp }) => (
          <>
            {isSetUp.sms && (
              <Section>
                <SettingsRow
                  icon="cellphone"
                  label="Number for texts"
                  hint={phone ?? 'Not set'}
                  onPress={() => setEditingNumber(true)}
                />
              </Section>
            )}
            {events.map(preference => (
              <EventSwitches
                key={preference.event}
                preference={preference}
                isSetUp={isSetUp}
                phone={phone}
              />
            ))}
            <TextNumberSheet
              visible={isEditingNumber}
              phone={phone}
              onClose={() => setEditingNumber(false)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
