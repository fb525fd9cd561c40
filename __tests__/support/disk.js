/** Every write to storage fails, until `mockRestore` is called on the result. */
export const fillDisk = ({ storage }) =>
  jest.spyOn(storage, 'set').mockRejectedValue(new Error('The disk is full'));
