import { fullName } from '@chicory/domain/names';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { OptionSheet, PickerField } from '../../components/common';
import ClientPickerSheet from '../clients/ClientPickerSheet';
import useLinkOptions from './useLinkOptions';

/** Links a task to a client, and then to one of that client's records. */
export default function TaskLinkFields({ form }) {
  const [client, setClient] = useState(null);
  const [sheet, setSheet] = useState(null);
  const options = useLinkOptions(client);
  const link = useWatch({
    control: form.control,
    name: ['linkType', 'linkId'],
  }).join(':');

  function setLink(linkType, linkId) {
    form.setValue('linkType', linkType);
    form.setValue('linkId', linkId, { shouldDirty: true });
  }

  function pickClient(picked) {
    setClient(picked);
    setLink('client', picked.id);
  }

  function clearClient() {
    setClient(null);
    setLink(null, null);
  }

  return (
    <>
      <PickerField
        name="linkId"
        label="Client"
        optional
        text={client && fullName(client)}
        onPress={() => setSheet('client')}
        onClear={clearClient}
      />
      {client && (
        <PickerField
          name="linkType"
          label="Link to"
          text={options.find(option => option.value === link)?.label}
          onPress={() => setSheet('record')}
        />
      )}
      <ClientPickerSheet
        visible={sheet === 'client'}
        onPick={pickClient}
        onClose={() => setSheet(null)}
      />
      <OptionSheet
        visible={sheet === 'record'}
        title="Link to"
        options={options}
        value={link}
        onPick={picked => setLink(...picked.split(':'))}
        onClose={() => setSheet(null)}
      />
    </>
  );
}
