import { useEffect, useRef } from 'react';
import RichTextInput from '../../src/device/RichTextInput.jsx';

/** The editor's browser build drops its label, and fails when its placeholder changes. */
export default function BrowserRichTextInput(props) {
  const frame = useRef(null);

  useEffect(() => {
    frame.current
      .querySelector('[contenteditable]')
      ?.setAttribute('aria-label', props.label);
  });

  return (
    <div ref={frame}>
      <RichTextInput key={props.placeholder} {...props} />
    </div>
  );
}
