import { Button, toast } from '../../components/common';
import { useSetAppointmentStatusMutation } from '../../store/appointmentsApi';
import ClashSheet from './ClashSheet';
import statusMoves from './statusMoves';
import useClashWarning from './useClashWarning';

/** Moves a visit to `status`. `Control` is what it looks like. */
export default function StatusAction({
  appointment,
  status,
  Control = Button,
}) {
  const [setStatus] = useSetAppointmentStatusMutation();
  const { attempt, warning } = useClashWarning();
  const { label, icon, done } = statusMoves[status];

  async function move() {
    const { id, version } = appointment;
    const saved = await attempt(({ acceptClashes }) =>
      setStatus({ id, version, status, acceptClashes }),
    );
    if (saved) {
      toast.success(done);
    }
  }

  return (
    <>
      <Control label={label} icon={icon} needsNetwork onPress={move} />
      {warning && <ClashSheet {...warning} />}
    </>
  );
}
