import { press, type } from '../support';

async function pick(label, picker, value) {
  await press(new RegExp(`^${label},`));
  await type(picker, value);
  await press('Done');
}

export const pickDate = (label, date) => pick(label, 'Date picker', date);
export const pickTime = (label, time) => pick(label, 'Time picker', time);
