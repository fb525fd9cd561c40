import { newInvite } from '@chicory/domain/schemas/members';
import {
  canAdmit,
  INVITE_LIFE_DAYS,
  INVITED_ROLES,
} from '@chicory/domain/team';
import { v4 as uuid } from 'uuid';
import {
  ChipsField,
  FormSheet,
  TextField,
  toast,
} from '../../../components/common';
import useAppForm from '../../../hooks/useAppForm';
import useSession from '../../../hooks/useSession';
import { useInviteMemberMutation } from '../../../store/teamApi';
import roleOptions from './roleOptions';

export default function InviteSheet({ onClose }) {
  const { member } = useSession();
  const [inviteMember] = useInviteMemberMutation();
  const roles = roleOptions(
    INVITED_ROLES.filter(role => canAdmit(member, role)),
  );

  const form = useAppForm({
    schema: newInvite,
    defaultValues: { id: uuid(), email: '', role: 'practitioner' },
    async onSubmit(invite) {
      await inviteMember(invite).unwrap();
      toast.success('The invitation is on its way');
      onClose();
    },
  });
  const chosenRole = roles.find(({ value }) => value === form.watch('role'));

  return (
    <FormSheet
      visible
      title="Invite to the team"
      form={form}
      submitLabel="Send invitation"
      onClose={onClose}
    >
      <TextField
        name="email"
        label="Email"
        hint={`They get a link that works once, for ${INVITE_LIFE_DAYS} days.`}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChipsField
        name="role"
        label="Role"
        options={roles}
        hint={chosenRole?.hint}
      />
    </FormSheet>
  );
}
