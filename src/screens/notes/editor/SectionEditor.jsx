import { findSection } from '@chicory/domain/noteBody';
import { cleanHtml } from '@chicory/domain/richText';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../../components/common';
import useDevice from '../../../hooks/useDevice';
import { colors, radii, space, type } from '../../../theme';
import DraftEvidence from '../../scribe/DraftEvidence';
import { useDraft, useDrafts } from '../useDrafts';
import ConflictChoice from './ConflictChoice';

export default memo(function SectionEditor({
  noteId,
  title,
  hasEvidence,
  ...boxProps
}) {
  const drafts = useDrafts();
  const section = useDraft(noteId, draft => findSection(draft.sections, title));

  return (
    <Card>
      <Text variant="cardTitle" role="heading">
        {title}
      </Text>
      <TextBox
        key={section.reloads}
        section={section}
        onChangeHtml={html => drafts.write(noteId, title, html)}
        {...boxProps}
      />
      {section.inConflict && <ConflictChoice noteId={noteId} title={title} />}
      {hasEvidence && <DraftEvidence noteId={noteId} sectionTitle={title} />}
    </Card>
  );
});

function TextBox({ section, hint, editable, setFocused, onChangeHtml }) {
  const { RichTextInput } = useDevice();
  const input = useRef(null);
  const [hasFocus, setHasFocus] = useState(false);
  const [formats, setFormats] = useState({});

  // Lends itself to the format bar for as long as it has the cursor.
  useEffect(() => {
    if (hasFocus) {
      setFocused({ input, formats });
    }
    return () => setFocused(now => (now?.input === input ? null : now));
  }, [hasFocus, formats, setFocused]);

  function change(html) {
    // An editor can report that it is empty just before it loads its text.
    if (hasFocus || cleanHtml(html)) {
      onChangeHtml(html);
    }
  }

  return (
    <View style={[styles.box, hasFocus && styles.focusedBox]}>
      <RichTextInput
        ref={input}
        label={section.title}
        initialHtml={section.html}
        placeholder={hint}
        placeholderTextColor={colors.muted}
        cursorColor={colors.brand}
        markerColor={colors.body}
        editable={editable}
        style={styles.input}
        onChangeHtml={change}
        onChangeFormats={setFormats}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    backgroundColor: colors.inset,
    borderColor: colors.inputOutline,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  focusedBox: { backgroundColor: colors.card, borderColor: colors.brand },
  input: {
    ...type.input,
    color: colors.heading,
    minHeight: 96,
    padding: space.md,
  },
});
