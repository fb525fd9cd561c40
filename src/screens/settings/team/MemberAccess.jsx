import { can, ROLES } from '@chicory/domain/permissions';
import { ROLE_NAMES } from '@chicory/domain/team';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  OptionSheet,
  Section,
  SettingsRow,
  ToggleRow,
} from '../../../components/common';
import useCan from '../../../hooks/useCan';
import useOnline from '../../../hooks/useOnline';
import roleOptions from './roleOptions';
import useChangeMember from './useChangeMember';

export default function MemberAccess({ member }) {
  const navigation = useNavigation();
  const online = useOnline();
  const changesRoles = useCan('changeRoles');
  const { change, busy } = useChangeMember(member);
  const [isChoosingRole, setChoosingRole] = useState(false);

  function changeRole(role) {
    if (role !== member.role) {
      change(
        { role },
        { confirm: 'Change this role', success: 'Role changed' },
      );
    }
  }

  function changeScope(seesAllClients) {
    change(
      { seesAllClients },
      { confirm: 'Change which clients they see', success: 'Access changed' },
    );
  }

  return (
    <>
      <Section title="Access">
        <SettingsRow
          icon="shield-account-outline"
          label="Role"
          value={ROLE_NAMES[member.role]}
          disabled={busy || !online}
          onPress={changesRoles ? () => setChoosingRole(true) : undefined}
        />
        {!can(member, 'seeAllClients') && (
          <ToggleRow
            icon="account-group-outline"
            label="Sees all clients"
            hint="Not only their own"
            value={member.seesAllClients}
            disabled={busy || !online}
            onChange={changeScope}
          />
        )}
        {can(member, 'chart') && (
          <SettingsRow
            icon="microphone-outline"
            label="AI scribe"
            hint="An owner sets this on the web"
            value={member.scribeEnabled ? 'On' : 'Off'}
          />
        )}
      </Section>
      <Section title="Schedule">
        <SettingsRow
          icon="clock-outline"
          label="Availability"
          hint="Weekly hours and time off"
          onPress={() =>
            navigation.navigate('Availability', { memberId: member.id })
          }
        />
      </Section>
      <OptionSheet
        visible={isChoosingRole}
        title="Role"
        options={roleOptions(ROLES)}
        value={member.role}
        onPick={changeRole}
        onClose={() => setChoosingRole(false)}
      />
    </>
  );
}
