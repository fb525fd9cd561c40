import { isPhoto } from '@chicory/domain/media';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Column,
  IconButton,
  IconTile,
  ProgressBar,
  Row,
  Text,
} from '../../components/common';
import { colors, radii, space, tones } from '../../theme';
import PhotoTile from './PhotoTile';
import useUpload from './useUpload';
import { describeSize, nameOf } from './wording';

function DraftAttachment({ attachment, onRemove }) {
  const { path, progress, isStored, refusal } = useUpload([attachment]);
  const name = nameOf(attachment);

  return (
    <Row gap="sm" style={[styles.attachment, refusal && styles.refused]}>
      {isPhoto(attachment.mime) ? (
        <PhotoTile path={path} style={styles.photo} />
      ) : (
        <IconTile icon="file-document-outline" />
      )}
      <Column gap="xs" style={styles.words}>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        {isStored || refusal ? (
          <Text
            variant="caption"
            color={refusal ? tones.red.text : colors.muted}
          >
            {refusal ?? describeSize(attachment.size)}
          </Text>
        ) : (
          <ProgressBar label={`Uploading ${name}`} value={progress} />
        )}
      </Column>
      <IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />
    </Row>
  );
}

export default function DraftAttachments({ draft }) {
  if (draft.attachments.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.strip}
    >
      {draft.attachments.map(attachment => (
        <DraftAttachment
          key={attachment.key}
          attachment={attachment}
          onRemove={() => draft.detach(attachment.key)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm, paddingHorizontal: space.md },
  attachment: {
    maxWidth: 208,
    paddingLeft: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.card,
  },
  refused: { maxWidth: 300, backgroundColor: tones.red.fill },
  photo: { width: 40, height: 40, borderRadius: radii.control },
  words: { flexShrink: 1, minWidth: 56 },
});
