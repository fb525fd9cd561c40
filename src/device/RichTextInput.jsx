import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { EnrichedTextInput } from 'react-native-enriched-html';

const NO_MENTIONS = [];
// The default also turns "- " into a bullet, and "- Lachman" is a negative finding.
const SHORTCUTS = [{ trigger: '1. ', style: 'ordered_list' }];

const TOGGLES = {
  bold: 'toggleBold',
  italic: 'toggleItalic',
  bullets: 'toggleUnorderedList',
  numbers: 'toggleOrderedList',
};

/** A native rich-text box. It holds its own text: give it a new key to reload it. */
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

  // A changed defaultValue would replace the text under the cursor. Without the
  // wrapper, iOS shows a short text's tags as typed characters.
  const [defaultValue] = useState(
    initialHtml ? `<html>${initialHtml}</html>` : undefined,
  );

  const htmlStyle = useMemo(
    () => ({
      ul: { bulletColor: markerColor, bulletSize: 5, gapWidth: 10 },
      ol: { markerColor, gapWidth: 10 },
    }),
    [markerColor],
  );

  useImperativeHandle(ref, () => ({
    toggle: format => input.current[TOGGLES[format]](),
    blur: () => input.current.blur(),
  }));

  return (
    <EnrichedTextInput
      {...inputProps}
      ref={input}
      accessibilityLabel={label}
      defaultValue={defaultValue}
      htmlStyle={htmlStyle}
      linkRegex={null}
      mentionIndicators={NO_MENTIONS}
      textShortcuts={SHORTCUTS}
      scrollEnabled={false}
      onChangeHtml={({ nativeEvent }) => onChangeHtml(nativeEvent.value)}
      onChangeState={({ nativeEvent }) =>
        onChangeFormats({
          bold: nativeEvent.bold.isActive,
          italic: nativeEvent.italic.isActive,
          bullets: nativeEvent.unorderedList.isActive,
          numbers: nativeEvent.orderedList.isActive,
        })
      }
    />
  );
}
