import { profileFields } from '@chicory/domain/schemas/members';
import { FormSheet, Text, TextField, toast } from '../../components/common';
import useAppForm from '../../hooks/useAppForm';
import useServices from '../../hooks/useServices';
import useSession from '../../hooks/useSession';
import { useUpdateMemberMutation } from '../../store/teamApi';

export default function ProfileSheet({ visible, onClose }) {
  const { session } = useServices();
  const { id, version, title, registrationNumber } = useSession().member;
  const [updateMember] = useUpdateMemberMutation();

  const form = useAppForm({
    schema: profileFields,
    values: {
      title: title ?? '',
      registrationNumber: registrationNumber ?? '',
    },
    async onSubmit(profile) {
      // Reloaded after a conflict too, so that saving again names the new version.
      await updateMember({ id, version, ...profile })
        .unwrap()
        .finally(session.reloadProfile);
      toast.success('Details saved');
      onClose();
    },
  });

  return (
    <FormSheet
      visible={visible}
      title="Professional details"
      form={form}
      submitLabel="Save details"
      onClose={onClose}
    >
      <Text>
        These appear with your name on the notes you sign and on receipts.
      </Text>
      <TextField
        name="title"
        label="Professional title"
        placeholder="Registered Physiotherapist"
        autoCapitalize="words"
        optional
      />
      <TextField
        name="registrationNumber"
        label="Registration number"
        autoCapitalize="characters"
        autoCorrect={false}
        optional
      />
    </FormSheet>
  );
}
