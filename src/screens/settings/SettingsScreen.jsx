import { ROLE_NAMES } from '@chicory/domain/team';
import { useState } from 'react';
import { Screen, Section, SettingsRow } from '../../components/common';
import useCan from '../../hooks/useCan';
import useSession from '../../hooks/useSession';
import SignOutButton from '../auth/SignOutButton';
import SwitchPracticeRow from '../auth/SwitchPracticeRow';
import PersonCard from './PersonCard';
import ProfileSheet from './ProfileSheet';

const PRACTICE_SETTINGS = [
  {
    route: 'Services',
    icon: 'medical-bag',
    label: 'Services',
    hint: 'What you offer, with prices',
  },
  {
    route: 'Locations',
    icon: 'map-marker-outline',
    label: 'Locations',
    hint: 'In person and by video',
  },
  {
    route: 'Holidays',
    icon: 'calendar-remove-outline',
    label: 'Holidays',
    hint: 'Days the practice is closed',
  },
  {
    route: 'TaxRates',
    icon: 'percent-outline',
    label: 'Tax rates',
    hint: 'Charged on invoices',
  },
  {
    route: 'Team',
    icon: 'account-multiple-outline',
    label: 'Team',
    hint: 'Invitations, roles and access',
  },
];

export default function SettingsScreen({ navigation }) {
  const { user, member, practice } = useSession();
  const managesPractice = useCan('managePractice');
  const [isEditingProfile, setEditingProfile] = useState(false);
  const credentials = [member.title, member.registrationNumber]
    .filter(Boolean)
    .join('\n');

  return (
    <Screen title="Settings" subtitle={practice.name}>
      <PersonCard
        id={member.id}
        name={user.name}
        email={user.email}
        line={ROLE_NAMES[member.role]}
      />

      <Section title="My settings">
        <SettingsRow
          icon="clock-outline"
          label="Availability"
          hint="Weekly hours and time off"
          onPress={() => navigation.navigate('Availability')}
        />
        <SettingsRow
          icon="bell-outline"
          label="Notifications"
          hint="Push, email and text"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <SettingsRow
          icon="card-account-details-outline"
          label="Professional details"
          hint={credentials || 'Title and registration number'}
          onPress={() => setEditingProfile(true)}
        />
        <SwitchPracticeRow />
      </Section>

      {managesPractice && (
        <Section title="Practice settings">
          {PRACTICE_SETTINGS.map(({ route, ...row }) => (
            <SettingsRow
              key={route}
              onPress={() => navigation.navigate(route)}
              {...row}
            />
          ))}
        </Section>
      )}

      <SignOutButton />
      <ProfileSheet
        visible={isEditingProfile}
        onClose={() => setEditingProfile(false)}
      />
    </Screen>
  );
}
