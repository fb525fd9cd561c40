import { canAdmit, ROLE_NAMES } from '@chicory/domain/team';
import { useState } from 'react';
import {
  Button,
  Notice,
  Pill,
  Section,
  SettingsRow,
  Sheet,
  Text,
  toast,
} from '../../../components/common';
import useSession from '../../../hooks/useSession';
import {
  useGetInvitesQuery,
  useResendInviteMutation,
  useWithdrawInviteMutation,
} from '../../../store/teamApi';

const PILLS = {
  sending: { label: 'Sending', tone: 'amber' },
  sent: { label: 'Sent', tone: 'blue' },
  failed: { label: 'Not sent', tone: 'red' },
  expired: { label: 'Expired', tone: 'grey' },
};

function InvitationSheet({ invite, onClose }) {
  const [resend] = useResendInviteMutation();
  const [withdraw] = useWithdrawInviteMutation();

  async function act(change, outcome) {
    await change(invite.id).unwrap();
    toast.success(outcome);
    onClose();
  }

  return (
    <Sheet visible title="Invitation" onClose={onClose}>
      {invite.status === 'failed' && (
        <Notice
          tone="red"
          message="The email could not be delivered. Check the address."
        />
      )}
      <Text>
        {invite.email} has not joined yet. Sending it again replaces the earlier
        link.
      </Text>
      <Button
        variant="softDanger"
        label="Withdraw"
        needsNetwork
        onPress={() => act(withdraw, 'Invitation withdrawn')}
      />
      <Button
        label="Send again"
        needsNetwork
        onPress={() => act(resend, 'The invitation is on its way')}
      />
    </Sheet>
  );
}

export default function Invitations() {
  const { member } = useSession();
  const { data: invites = [], error, refetch } = useGetInvitesQuery();
  const [chosen, setChosen] = useState(null);

  if (error && error.kind !== 'offline') {
    return (
      <Notice
        tone="red"
        message="Invitations did not load."
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  return (
    <>
      {invites.length > 0 && (
        <Section title="Invited">
          {invites.map(invite => (
            <SettingsRow
              key={invite.id}
              label={invite.email}
              hint={ROLE_NAMES[invite.role]}
              aria-label={`${invite.email}, ${PILLS[invite.status].label}`}
              right={<Pill {...PILLS[invite.status]} />}
              onPress={
                canAdmit(member, invite.role)
                  ? () => setChosen(invite)
                  : undefined
              }
            />
          ))}
        </Section>
      )}
      {chosen && (
        <InvitationSheet invite={chosen} onClose={() => setChosen(null)} />
      )}
    </>
  );
}
