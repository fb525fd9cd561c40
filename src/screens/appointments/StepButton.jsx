import VisitInvoiceAction from '../billing/VisitInvoiceAction';
import VisitNoteAction from '../notes/VisitNoteAction';
import VisitScribeAction from '../scribe/VisitScribeAction';
import VisitVideoAction from '../video/VisitVideoAction';
import StatusAction from './StatusAction';

const WORK_ACTIONS = {
  video: VisitVideoAction,
  scribe: VisitScribeAction,
  note: VisitNoteAction,
  invoice: VisitInvoiceAction,
};

export const WORK_STEPS = Object.keys(WORK_ACTIONS);

/** The button for one of `nextStepOf`'s steps. */
export default function StepButton({ appointment, step, variant = 'main' }) {
  const WorkAction = WORK_ACTIONS[step];
  return WorkAction ? (
    <WorkAction appointment={appointment} variant={variant} />
  ) : (
    <StatusAction appointment={appointment} status={step} />
  );
}
