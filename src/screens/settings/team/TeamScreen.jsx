import { ROLE_NAMES } from '@chicory/domain/team';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  Avatar,
  QueryView,
  Screen,
  Section,
  SettingsRow,
} from '../../../components/common';
import { useGetMembersQuery } from '../../../store/practiceApi';
import Invitations from './Invitations';
import InviteSheet from './InviteSheet';

function Members({ title, members }) {
  const navigation = useNavigation();
  if (members.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {members.map(({ id, name, role }) => (
        <SettingsRow
          key={id}
          left={<Avatar id={id} name={name} size={40} />}
          label={name}
          hint={ROLE_NAMES[role]}
          onPress={() => navigation.navigate('Member', { memberId: id })}
        />
      ))}
    </Section>
  );
}

export default function TeamScreen() {
  const team = useGetMembersQuery();
  const [isInviting, setInviting] = useState(false);

  return (
    <Screen
      title="Team"
      action={{
        label: 'Invite',
        needsNetwork: true,
        onPress: () => setInviting(true),
      }}
      onRefresh={team.refetch}
    >
      <QueryView query={team}>
        {members => (
          <>
            <Invitations />
            <Members
              title="Members"
              members={members.filter(member => member.active)}
            />
            <Members
              title="Deactivated"
              members={members.filter(member => !member.active)}
            />
          </>
        )}
      </QueryView>
      {isInviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}
