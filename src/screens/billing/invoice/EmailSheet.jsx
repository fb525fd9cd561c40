import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import {
  Button,
  Column,
  InsetPanel,
  Row,
  Sheet,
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
      <Row>
        <Column accessible gap="none" grow>
          <Text variant="supporting">To</Text>
          <Text variant="strong">{clientEmail ?? 'No email address'}</Text>
        </Column>
        <TextButton
          small
          needsNetwork
          label={clientEmail ? 'Change' : 'Add one'}
          onPress={() => navigation.navigate('ClientForm', { clientId })}
        />
      </Row>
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
      {isDraft && <Text>Once it is sent, its lines can’t be changed.</Text>}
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
