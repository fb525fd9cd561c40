import { hasPayments } from '@chicory/domain/invoices';
import { Section, SettingsRow } from '../../../components/common';
import useOnline from '../../../hooks/useOnline';
import useOpenPdf from './useOpenPdf';

export default function OtherActions({ invoice, actions, onBegin }) {
  const online = useOnline();
  const openPdf = useOpenPdf(invoice);
  const documents = hasPayments(invoice) ? ['receipt', 'invoice'] : ['invoice'];

  return (
    <Section title="Actions">
      {documents.map(document => (
        <SettingsRow
          key={document}
          icon="file-document-outline"
          label={`View or share ${document}`}
          disabled={!online}
          onPress={() => openPdf(document)}
        />
      ))}
      {actions.map(action => (
        <SettingsRow
          key={action.label}
          icon={action.icon}
          label={action.label}
          danger={action.danger}
          disabled={!online}
          onPress={() => onBegin(action)}
        />
      ))}
    </Section>
  );
}
