import { screen, userEvent } from '@testing-library/react-native';

const CONTROLS = /^(button|tab|radio|checkbox|switch|link)$/;

/** Waits for an enabled control of that name, and presses it. */
export async function press(name, role = CONTROLS) {
  const options = { name, disabled: false };
  await screen.findByRole(role, options);
  await userEvent.press(screen.getByRole(role, options));
}

/** Replaces the text of the field with that label. */
export async function type(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
