import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common';
import { useGetVisitInvoiceQuery } from '../../store/invoicesApi';
import { labelOfStatus } from '../../theme';

export default function VisitInvoiceAction({ appointment, variant }) {
  const navigation = useNavigation();
  const { id: appointmentId, clientId, status } = appointment;
  const { currentData: invoice } = useGetVisitInvoiceQuery(appointmentId);

  if (invoice) {
    return (
      <Button
        variant={variant}
        icon="receipt-text-outline"
        label={`Open invoice · ${labelOfStatus(invoice.status)}`}
        onPress={() =>
          navigation.navigate('Invoice', { invoiceId: invoice.id })
        }
      />
    );
  }
  if (status === 'cancelled') {
    return null;
  }
  return (
    <Button
      variant={variant}
      icon="receipt-text-plus-outline"
      label="Create invoice"
      needsNetwork
      onPress={() =>
        navigation.navigate('InvoiceForm', { appointmentId, clientId })
      }
    />
  );
}
