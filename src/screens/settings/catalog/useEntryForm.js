import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { toast } from '../../../components/common';
import useAppForm from '../../../hooks/useAppForm';

/** A form that edits `entry`, or adds one when there is none, and then goes back. */
export default function useEntryForm({
  entry,
  schema,
  values,
  save,
  savedMessage,
}) {
  const navigation = useNavigation();
  const [newId] = useState(() => uuid());

  return useAppForm({
    schema,
    values,
    version: entry?.version,
    async onSubmit(fields) {
      await save({
        id: entry?.id ?? newId,
        version: entry?.version,
        ...fields,
      }).unwrap();
      toast.success(savedMessage);
      navigation.goBack();
    },
  });
}
