import { can } from '@chicory/domain/permissions';
import { useNavigation } from '@react-navigation/native';
import { SelectField, TextField } from '../../components/common';
import useCan from '../../hooks/useCan';
import { useGetMembersQuery } from '../../store/practiceApi';
import ClientIdentityFields from './ClientIdentityFields';

function PrimaryPractitionerField({ currentId }) {
  const { data: members = [] } = useGetMembersQuery();
  const practitioners = members
    .filter(
      member =>
        member.id === currentId || (member.active && can(member, 'chart')),
    )
    .map(member => ({
      value: member.id,
      label: member.name,
      hint: member.title,
    }));

  return (
    <SelectField
      name="primaryPractitionerId"
      label="Primary practitioner"
      options={[{ value: null, label: 'No one' }, ...practitioners]}
    />
  );
}

export default function ClientFields({ form }) {
  const navigation = useNavigation();
  const canAssign = useCan('assignClients');

  return (
    <>
      <ClientIdentityFields
        form={form}
        onOpenNamesake={client =>
          navigation.push('Client', { clientId: client.id })
        }
      />
      <TextField
        name="address"
        label="Address"
        optional
        multiline
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        name="emergencyContact"
        label="Emergency contact"
        hint="Name, relationship and phone"
        optional
        autoCapitalize="words"
        autoComplete="off"
      />
      {canAssign && (
        <PrimaryPractitionerField
          currentId={form.getValues('primaryPractitionerId')}
        />
      )}
    </>
  );
}
