import { canAdmit, canManage } from '@chicory/domain/team';
import { useNavigation } from '@react-navigation/native';
import { Button, Notice, QueryView, Screen } from '../../../components/common';
import useSession from '../../../hooks/useSession';
import PersonCard from '../PersonCard';
import MemberAccess from './MemberAccess';
import useChangeMember from './useChangeMember';
import useMemberQuery from './useMemberQuery';

function Membership({ member }) {
  const navigation = useNavigation();
  const { member: me } = useSession();
  const { change } = useChangeMember(member);

  if (member.active) {
    return (
      <>
        <MemberAccess member={member} />
        {member.id !== me.id && canManage(me, member) && (
          <Button
            variant="softDanger"
            label="Deactivate"
            needsNetwork
            onPress={() =>
              navigation.navigate('DeactivateMember', { memberId: member.id })
            }
          />
        )}
      </>
    );
  }
  return (
    <>
      <Notice
        tone="grey"
        icon="account-off-outline"
        title="Deactivated"
        message="They have no access to this practice. Their visits and notes are kept."
      />
      {canAdmit(me, member.role) && (
        <Button
          label="Reactivate"
          needsNetwork
          onPress={() =>
            change(
              { active: true },
              {
                confirm: 'Reactivate this member',
                success: 'Member reactivated',
              },
            )
          }
        />
      )}
    </>
  );
}

export default function MemberScreen({ route }) {
  return (
    <Screen title="Team member">
      <QueryView query={useMemberQuery(route.params.memberId)}>
        {member => (
          <>
            <PersonCard
              id={member.id}
              name={member.name}
              email={member.email}
              line={member.title}
            />
            <Membership member={member} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
