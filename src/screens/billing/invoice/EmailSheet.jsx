import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import {
  Button,
  Column,
  InsetPanel,
  Sheet,
  StackingRow,
  Text,
  TextButton,
  toast,
} from '../../../components/common';
import { useEmailInvoiceMutation } from '../../../store/invoicesApi';
import emailWording from './emailWording';
import useMarkSent from './useMarkSent';
import useOpenPdf from './useOpenPdf';

function Recipient({ invoice: { clientId, clientEmail } }) {
  const navigation = useNavigation();
  return (
    <InsetPanel>
      <StackingRow gap="xs" spread>
        <Column accessible gap="none" shrink>
          <Text variant="supporting">To</Text>
          <Text variant="strong">{clientEmail ?? 'No email address'}</Text>
        </Column>
        <TextButton
          small
          needsNetwork
          label={clientEmail ? 'Change' : 'Add email'}
          onPress={() => navigation.navigate('ClientForm', { clientId })}
        />
      </StackingRow>
    </InsetPanel>
  );
}

/** Emails the invoice, a reminder or the receipt, or hands its PDF over another way. */
export default function EmailSheet({ invoice, kind, onClose, children }) {
  const { title, document } = emailWording[kind];
  const [id] = useState(() => uuid());
  const [emailInvoice] = useEmailInvoiceMutation();
  const markSent = useMarkSent(invoice);
  const openPdf = useOpenPdf(invoice);
  const isDraft = invoice.status === 'draft';

  async function send() {
    const data = { id, version: invoice.version };
    await emailInvoice({ invoiceId: invoice.id, kind, data }).unwrap();
    toast.success(`The ${kind} is on its way`);
    onClose();
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      {children}
      <Recipient invoice={invoice} />
      {isDraft && <Text>Once it is sent, its lines cannot be changed.</Text>}
      <Column gap="sm">
        <Button
          variant="outlined"
          label="View or share PDF"
          needsNetwork
          onPress={() => openPdf(document)}
        />
        {invoice.clientEmail && (
          <Button label={`Email ${kind}`} needsNetwork onPress={send} />
        )}
        {!invoice.clientEmail && isDraft && (
          <Button
            label="Mark as sent"
            needsNetwork
            onPress={() => markSent().then(onClose)}
          />
        )}
        <Button variant="quiet" label="Not now" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
