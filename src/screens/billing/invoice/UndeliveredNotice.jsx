import { canEmail } from '@chicory/domain/invoices';
import { Notice } from '../../../components/common';
import { ACTIONS } from './actions';

export default function UndeliveredNotice({ invoice, onBegin }) {
  const latest = invoice.emails.at(-1);

  if (latest?.state !== 'failed' || !canEmail(invoice, latest.kind)) {
    return null;
  }
  return (
    <Notice
      tone="red"
      title={`The ${latest.kind} was not delivered`}
      message="Check the client’s email address, or share the PDF another way."
      action={{
        label: 'Send again',
        needsNetwork: true,
        onPress: () => onBegin(ACTIONS[latest.kind]),
      }}
    />
  );
}
