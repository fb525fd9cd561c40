/** The moves that take one tap, by the status that each leads to. */
export default {
  confirmed: { label: 'Confirm', icon: 'check', done: 'Visit confirmed' },
  completed: { label: 'Complete', icon: 'check-all', done: 'Visit completed' },
  noshow: {
    label: 'No-show',
    icon: 'account-off-outline',
    done: 'Marked as a no-show',
  },
  booked: { label: 'Undo no-show', icon: 'undo', done: 'No-show undone' },
};
