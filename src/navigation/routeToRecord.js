const ROUTES = {
  appointment: { name: 'Appointment', param: 'appointmentId' },
  client: { name: 'Client', param: 'clientId' },
  intakeForm: { name: 'IntakeForm', param: 'formId' },
  invoice: { name: 'Invoice', param: 'invoiceId' },
  note: { name: 'Note', param: 'noteId' },
  scribeJob: { name: 'ScribeJob', param: 'jobId' },
  thread: { name: 'Thread', param: 'clientId' },
  videoRoom: { name: 'VideoRoom', param: 'roomId' },
};

/** The arguments of `navigate` that open a task's, an entry's or a notification's record. */
export default function routeToRecord(type, id) {
  const { name, param } = ROUTES[type];
  return [name, { [param]: id }];
}
