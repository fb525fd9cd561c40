/** A request's failure is worded for people. Any other error is not. */
export default function messageOf(error) {
  return error?.kind ? error.message : 'Something went wrong. Try again.';
}
