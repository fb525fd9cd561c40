import { extensionOf, isPhoto } from '@chicory/domain/media';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/common';
import useDownload from '../viewers/useDownload';
import PdfBubble from './PdfBubble';
import PhotoTile from './PhotoTile';
import { nameOf } from './wording';

function Thumbnail({ apiPath, fileName }) {
  const { path, error } = useDownload(`${apiPath}/thumbnail`, fileName);
  return <PhotoTile path={path} hasFailed={Boolean(error)} />;
}

export default function SentAttachment({ attachment, isOurs, when }) {
  const navigation = useNavigation();
  const { key, mime } = attachment;
  const title = nameOf(attachment);
  const file = {
    apiPath: `/media/${key}`,
    fileName: `attachment.${extensionOf(mime)}`,
  };

  function open() {
    const viewer = isPhoto(mime) ? 'PhotoViewer' : 'PdfViewer';
    navigation.navigate(viewer, { ...file, title, subtitle: when });
  }

  return (
    <Touchable label={`Open ${title}`} onPress={open} style={styles.fit}>
      {isPhoto(mime) ? (
        <Thumbnail {...file} />
      ) : (
        <PdfBubble attachment={attachment} isOurs={isOurs} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ fit: { maxWidth: '100%' } });
