import { fullName } from '@chicory/domain/names';
import { namesakeQuery } from '@chicory/domain/schemas/clients';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../components/common';
import { useListNamesakesQuery } from '../../store/clientsApi';

/** Warns while the form holds another client's name and birth date. */
export default function NamesakeNotice({ control, onOpen }) {
  const values = useWatch({ control });
  const person = namesakeQuery.safeParse(values);
  const { currentData } = useListNamesakesQuery(person.data, {
    skip: !person.success,
  });
  const namesake = currentData?.items.find(client => client.id !== values.id);

  if (!namesake) {
    return null;
  }
  const standing = namesake.archived ? 'an archived client' : 'a client';
  return (
    <Notice
      tone="amber"
      icon="account-alert-outline"
      title="Same name and birth date"
      message={`${fullName(namesake)} is already ${standing}. Save only if this is someone else.`}
      action={{ label: 'Use their record', onPress: () => onOpen(namesake) }}
    />
  );
}
