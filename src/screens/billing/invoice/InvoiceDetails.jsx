import { formatDate } from '@chicory/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { DetailRow, Section } from '../../../components/common';

export default function InvoiceDetails({ invoice }) {
  const { navigate } = useNavigation();
  const { clientId, appointmentId, issuedOn } = invoice;

  return (
    <Section title="Details">
      <DetailRow
        icon="account-outline"
        label="Client"
        value={invoice.clientName}
        onPress={() => navigate('Client', { clientId, tab: 'billing' })}
      />
      <DetailRow
        icon="calendar-blank-outline"
        label="Date of service"
        value={formatDate(invoice.serviceDate)}
        onPress={
          appointmentId && (() => navigate('Appointment', { appointmentId }))
        }
      />
      <DetailRow
        icon="badge-account-outline"
        label="Practitioner"
        value={invoice.memberName}
      />
      <DetailRow
        icon="calendar-check-outline"
        label="Issued"
        value={issuedOn && formatDate(issuedOn)}
      />
    </Section>
  );
}
