import { handOnReviewTasks } from './reviewTasks.js';

// A client can change hands in many ways, plain SQL among them, so this is a sweep.
export const schedule = ['*/5 * * * * handOnReviewTasks ?max=1'];

export default function intakeJobs({ database, clock }) {
  return {
    handOnReviewTasks: () =>
      database.transaction(tx => handOnReviewTasks(tx, clock.now())),
  };
}
