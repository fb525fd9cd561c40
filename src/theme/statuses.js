const STATUSES = {
  booked: { label: 'Booked', tone: 'amber' },
  partial: { label: 'Partial', tone: 'amber' },
  waiting: { label: 'Waiting', tone: 'amber' },
  confirmed: { label: 'Confirmed', tone: 'blue' },
  sent: { label: 'Sent', tone: 'blue' },
  completed: { label: 'Completed', tone: 'green' },
  paid: { label: 'Paid', tone: 'green' },
  signed: { label: 'Signed', tone: 'green' },
  reviewed: { label: 'Reviewed', tone: 'green' },
  cancelled: { label: 'Cancelled', tone: 'red' },
  overdue: { label: 'Overdue', tone: 'red' },
  failed: { label: 'Failed', tone: 'red' },
  recording: { label: 'Recording', tone: 'red' },
  noshow: { label: 'No-show', tone: 'grey' },
  draft: { label: 'Draft', tone: 'grey' },
  void: { label: 'Void', tone: 'grey' },
  archived: { label: 'Archived', tone: 'grey' },
  aiDraft: { label: 'AI draft', tone: 'violet' },
};

export const toneOfStatus = status => STATUSES[status].tone;
export const labelOfStatus = status => STATUSES[status].label;
