import { hasEditedForm } from '../hooks/useEditedForms';
import toast from '../utils/toast';

/**
 * Switches to open something of another practice, and says whether it did. A
 * switch closes every screen, which would hang up a call or lose a form.
 */
export default function switchPractice({ calls, session }, practiceId) {
  if (calls.state.get().roomId) {
    toast.info('That is for another practice. Switch after your video visit.');
    return false;
  }
  if (hasEditedForm()) {
    toast.info('That is for another practice. Finish your form, then switch.');
    return false;
  }
  session.choosePractice(practiceId);
  return true;
}
