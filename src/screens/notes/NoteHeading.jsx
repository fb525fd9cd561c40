import { Card, StatusPill } from '../../components/common';
import useMomentOf from '../../hooks/useMomentOf';
import ClientHeading from '../clients/ClientHeading';

export default function NoteHeading({ note }) {
  const momentOf = useMomentOf();
  const { visitStart, status } = note;

  return (
    <Card>
      <ClientHeading
        record={note}
        detail={visitStart ? momentOf(visitStart) : 'Not part of a visit'}
        pill={status && <StatusPill status={status} />}
      />
    </Card>
  );
}
