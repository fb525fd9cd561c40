import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;

export default function PdfView({ path, onPageChange, onError, style }) {
  return (
    <Pdf
      source={{ uri: `file://${encodeURI(path)}` }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      onLoadComplete={pageCount => onPageChange({ page: 1, pageCount })}
      onPageChanged={(page, pageCount) => onPageChange({ page, pageCount })}
      onError={onError}
      style={style}
    />
  );
}
