import { isPastDue } from '@chicory/domain/invoices';
import useToday from '../../hooks/useToday';

export default function useShownStatus(invoice) {
  return isPastDue(invoice, useToday()) ? 'overdue' : invoice.status;
}
