import { useEffect } from 'react';
import { View } from 'react-native';

const FILL = { flex: 1, border: 0 };

/** The browser draws the pages. A file that has none counts as damaged. */
export default function createPdfView(files) {
  return function PdfView({ path, onPageChange, onError, style }) {
    useEffect(() => {
      files.readText(path).then(source => {
        const pages = source.match(/\/Type\s*\/Page\b/g);
        if (pages) {
          onPageChange({ page: 1, pageCount: pages.length });
        } else {
          onError(new Error('Load pdf failed'));
        }
      });
    }, [path, onPageChange, onError]);

    return (
      <View style={style}>
        <iframe
          title="PDF"
          src={`${files.uriOf(path)}#toolbar=0&view=FitH`}
          style={FILL}
        />
      </View>
    );
  };
}
