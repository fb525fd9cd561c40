import { takesVisits } from '@chicory/domain/bookingRights';
import { useNavigation } from '@react-navigation/native';
import { Card, SelectField, TextField } from '../../components/common';
import useCan from '../../hooks/useCan';
import { useGetMembersQuery } from '../../store/practiceApi';
import memberOption from '../../utils/memberOption';
import ClientIdentityFields from './ClientIdentityFields';

function PrimaryPractitionerField({ currentId }) {
  const { data: members = [] } = useGetMembersQuery();
  const practitioners = members
    .filter(member => member.id === currentId || takesVisits(member))
    .map(memberOption);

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
    <Card>
      <ClientIdentityFields
        form={form}
        onOpenNamesake={client =>
          navigation.navigate('Client', { clientId: client.id })
        }
      />
      <TextField
        name="address"
        label="Address"
        optional
        multiline
        autoCapitalize="words"
      />
      <TextField
        name="emergencyContact"
        label="Emergency contact"
        hint="Name, relationship and phone"
        optional
        autoCapitalize="words"
      />
      {canAssign && (
        <PrimaryPractitionerField
          currentId={form.getValues('primaryPractitionerId')}
        />
      )}
    </Card>
  );
}
