import { render, screen } from '@testing-library/react-native';
import RichTextInput from '../../src/device/RichTextInput';

jest.mock('react-native-enriched-html', () => ({
  EnrichedTextInput: 'EnrichedTextInput',
}));

const editorWith = html => (
  <RichTextInput label="Objective" initialHtml={html} />
);
const nativeProps = () => screen.getByLabelText('Objective').props;

test('leaves a minus sign at the start of a line as typed', () => {
  render(editorWith(''));

  const triggers = nativeProps().textShortcuts.map(({ trigger }) => trigger);

  expect(triggers).not.toContain('- ');
});

test('does not hand typed text back to the native editor', () => {
  render(editorWith('<p>A</p>'));

  screen.rerender(editorWith('<p>A B</p>'));

  expect(nativeProps().defaultValue).toBe('<html><p>A</p></html>');
});
