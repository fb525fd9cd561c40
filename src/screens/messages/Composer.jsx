import { MAX_BODY_LENGTH } from '@chicory/domain/schemas/messages';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton, Text, toast } from '../../components/common';
import { TOUCH_TARGET, colors, space, tones, type } from '../../theme';
import AttachButton from './AttachButton';
import DraftAttachments from './DraftAttachments';
import useMessageDraft from './useMessageDraft';
import useUpload from './useUpload';

const warnNotKept = () =>
  toast.error('This draft could not be saved. Is the phone’s storage full?');

export default function Composer({ clientId }) {
  const draft = useMessageDraft(clientId);
  const { refusal } = useUpload(draft.attachments);
  // No maxLength on the box: it would cut a long paste without a word.
  const excess = [...draft.body.trim()].length - MAX_BODY_LENGTH;

  return (
    <View style={styles.composer}>
      <DraftAttachments draft={draft} />
      {excess > 0 && (
        <Text
          role="alert"
          variant="supporting"
          color={tones.red.text}
          style={styles.tooLong}
        >
          A message can hold 5,000 characters. Remove {excess} to send it.
        </Text>
      )}
      <View style={styles.row}>
        <AttachButton draft={draft} />
        <TextInput
          aria-label="Message"
          placeholder="Write a message"
          placeholderTextColor={colors.muted}
          value={draft.body}
          onChangeText={text => draft.setBody(text).catch(warnNotKept)}
          multiline
          style={styles.input}
        />
        <IconButton
          icon="send"
          label="Send"
          variant="main"
          disabled={!draft.hasContent || excess > 0 || Boolean(refusal)}
          needsNetwork
          onPress={draft.send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: space.sm,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
  },
  tooLong: { paddingHorizontal: space.gutter },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  input: {
    ...type.input,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 136,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.page,
    color: colors.heading,
  },
});
