import { isOverdue } from '@chicory/domain/invoices';
import useToday from '../../hooks/useToday';

export default function useShownStatus(invoice) {
  return isOverdue(invoice, useToday()) ? 'overdue' : invoice.status;
}
