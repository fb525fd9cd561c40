import { Screen } from '../../components/common';
import useDevice from '../../hooks/useDevice';
import { colors } from '../../theme';
import DownloadView from './DownloadView';
import useDownload from './useDownload';
import ZoomablePhoto from './ZoomablePhoto';

export default function PhotoViewerScreen({ route }) {
  const { apiPath, fileName, title, subtitle } = route.params;
  const { files } = useDevice();
  const download = useDownload(apiPath, fileName);

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      background={colors.threadPage}
      scroll={false}
    >
      <DownloadView download={download}>
        {path => <ZoomablePhoto uri={files.uriOf(path)} />}
      </DownloadView>
    </Screen>
  );
}
