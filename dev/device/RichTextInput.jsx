import { htmlOfText, plainTextOf } from '@chicory/domain/richText';
import { useImperativeHandle, useRef, useState } from 'react';
import { TextInput } from 'react-native';

const TAGS = {
  bullets: ['<ul>', '</ul>'],
  numbers: ['<ol>', '</ol>'],
  bold: ['<b>', '</b>'],
  italic: ['<i>', '</i>'],
};

function htmlOf({ text, formats }) {
  return Object.keys(TAGS)
    .filter(format => formats[format])
    .reduce((html, format) => TAGS[format].join(html), htmlOfText(text));
}

/** A plain text box in place of the native editor. A format covers its whole text. */
export default function RichTextInput({
  ref,
  label,
  initialHtml,
  markerColor,
  onChangeHtml,
  onChangeFormats,
  ...inputProps
}) {
  const input = useRef(null);
  const [content, setContent] = useState(() => ({
    text: plainTextOf(initialHtml),
    formats: {},
  }));

  function change(changes) {
    const next = { ...content, ...changes };
    setContent(next);
    onChangeHtml(htmlOf(next));
  }

  useImperativeHandle(ref, () => ({
    toggle(format) {
      const formats = {
        ...content.formats,
        [format]: !content.formats[format],
      };
      change({ formats });
      onChangeFormats(formats);
    },
    blur: () => input.current.blur(),
  }));

  return (
    <TextInput
      {...inputProps}
      ref={input}
      aria-label={label}
      multiline
      value={content.text}
      onChangeText={text => change({ text })}
    />
  );
}
