import { PDF_MIME } from '@chicory/domain/media';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, Screen } from '../../components/common';
import useDevice from '../../hooks/useDevice';
import { colors } from '../../theme';
import DownloadView from './DownloadView';
import useDownload from './useDownload';

export default function PdfViewerScreen({ route }) {
  const { apiPath, fileName, title, canShare = false } = route.params;
  const { attachments, share } = useDevice();
  // What can be shared is an invoice or a receipt, which changes with payments.
  const download = useDownload(apiPath, fileName, { fresh: canShare });
  const [place, setPlace] = useState(null);
  const [readError, setReadError] = useState(null);

  const sharing = {
    icon: 'share-variant-outline',
    label: 'Share',
    disabled: !download.path,
    onPress: () => share.file({ path: download.path, mime: PDF_MIME, title }),
  };

  return (
    <Screen
      title={title}
      subtitle={place && `Page ${place.page} of ${place.pageCount}`}
      action={canShare && sharing}
      background={colors.threadPage}
      scroll={false}
    >
      {readError ? (
        <EmptyState
          icon="file-alert-outline"
          title="This PDF cannot be opened"
          message="It may be damaged or have a password. Ask for another copy."
        />
      ) : (
        <DownloadView download={download}>
          {path => (
            <attachments.PdfView
              path={path}
              onPageChange={setPlace}
              onError={setReadError}
              style={styles.pages}
            />
          )}
        </DownloadView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: colors.threadPage },
});
