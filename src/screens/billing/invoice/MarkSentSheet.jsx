import { ConfirmSheet } from '../../../components/common';
import useMarkSent from './useMarkSent';

export default function MarkSentSheet({ invoice, onClose }) {
  return (
    <ConfirmSheet
      visible
      title="Mark as sent?"
      message="For an invoice that you hand over yourself. No email goes out, and its lines can no longer be changed."
      confirmLabel="Mark as sent"
      needsNetwork
      onConfirm={useMarkSent(invoice)}
      onClose={onClose}
    />
  );
}
