import { fullName } from '@chicory/domain/names';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { PickerField } from '../../../components/common';
import ClientPickerSheet from '../../clients/ClientPickerSheet';

export default function ClientField({ onPick }) {
  const { setValue } = useFormContext();
  const clientName = useWatch({ name: 'clientName' });
  const [isPicking, setPicking] = useState(false);

  function pick(client) {
    setPicking(false);
    setValue('clientId', client.id, {
      shouldDirty: true,
      shouldValidate: true,
    });
    setValue('clientName', fullName(client));
    onPick(client);
  }

  return (
    <>
      <PickerField
        name="clientId"
        label="Client"
        text={clientName}
        placeholder="Choose or add a client"
        icon="account-search-outline"
        onPress={() => setPicking(true)}
      />
      <ClientPickerSheet
        visible={isPicking}
        onPick={pick}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
