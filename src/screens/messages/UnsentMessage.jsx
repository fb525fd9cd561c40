import { isPhoto } from '@chicory/domain/media';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ConfirmSheet, Icon, Row, Text } from '../../components/common';
import useOnline from '../../hooks/useOnline';
import useServices from '../../hooks/useServices';
import { colors, tones } from '../../theme';
import MessageLayout from './MessageLayout';
import PdfBubble from './PdfBubble';
import PhotoTile from './PhotoTile';
import useUpload from './useUpload';

function UnsentAttachment({ attachment }) {
  const { path } = useUpload([attachment]);
  return isPhoto(attachment.mime) ? (
    <PhotoTile path={path} />
  ) : (
    <PdfBubble attachment={attachment} isOurs />
  );
}

const pending = words => ({
  words,
  icon: 'clock-outline',
  color: colors.muted,
});
const failed = words => ({
  words,
  icon: 'alert-circle-outline',
  color: tones.red.text,
});

function statusOf({ failure }, upload, isOnline) {
  if (failure && !failure.willRetry) {
    return failed(`Not sent. ${failure.reason}`);
  }
  if (!isOnline) {
    return pending('Sends when you are back online');
  }
  if (failure) {
    return failed('Not sent yet. It will be tried again.');
  }
  if (upload.isStalled) {
    return pending('Not sent yet. Trying again…');
  }
  const percent = Math.floor(upload.progress * 100);
  return pending(upload.isStored ? 'Sending…' : `Sending… ${percent}%`);
}

export default function UnsentMessage({ message, canEdit }) {
  const { key, body, attachments, failure } = message;
  const { outbox } = useServices();
  const isOnline = useOnline();
  const upload = useUpload(attachments);
  const [keyToDelete, setKeyToDelete] = useState(null);
  const { words, icon, color } = statusOf(message, upload, isOnline);

  return (
    <View>
      <MessageLayout
        isOurs
        body={body}
        attachments={attachments.map(attachment => (
          <UnsentAttachment key={attachment.key} attachment={attachment} />
        ))}
      >
        <Text
          variant="caption"
          color={color}
          accessibilityLiveRegion={failure ? 'polite' : 'none'}
          style={styles.status}
        >
          {words}
        </Text>
        <Icon name={icon} color={color} size={14} />
      </MessageLayout>
      {(failure || upload.isStalled) && (
        <Row gap="sm" wrap style={styles.actions}>
          <Button
            label="Delete"
            variant="quiet"
            onPress={() => setKeyToDelete(key)}
          />
          {canEdit && failure?.willRetry === false ? (
            <Button
              label="Edit"
              icon="pencil-outline"
              variant="outlined"
              onPress={() => outbox.edit(key)}
            />
          ) : (
            <Button
              label="Send again"
              icon="refresh"
              variant="outlined"
              needsNetwork
              onPress={() => outbox.retry(key)}
            />
          )}
        </Row>
      )}
      <ConfirmSheet
        visible={keyToDelete === key}
        title="Delete this message?"
        message="Its text and attachments are deleted from this phone."
        confirmLabel="Delete message"
        cancelLabel="Keep message"
        danger
        onConfirm={() => outbox.discard(key)}
        onClose={() => setKeyToDelete(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, textAlign: 'right' },
  actions: { justifyContent: 'flex-end' },
});
