import { PDF_MIME } from '@chicory/domain/media';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../src/components/common/index.js';

const FILL = { flex: 1, border: 0 };

/** The browser draws the pages. A file that has none counts as damaged. */
export default function createPdfView(files) {
  async function read(path) {
    const pages = (await files.readText(path)).match(/\/Type\s*\/Page\b/g);
    if (!pages) {
      throw new Error('Load pdf failed');
    }
    // A data: address would not do: browsers refuse long ones, and any in a new tab.
    const file = new Blob([await files.readBytes(path)], { type: PDF_MIME });
    return { url: URL.createObjectURL(file), pageCount: pages.length };
  }

  return function PdfView({ path, onPageChange, onError, style }) {
    const [url, setUrl] = useState(null);

    useEffect(() => {
      read(path).then(pdf => {
        setUrl(pdf.url);
        onPageChange({ page: 1, pageCount: pdf.pageCount });
      }, onError);
    }, [path, onPageChange, onError]);

    return (
      url && (
        <View style={style}>
          <iframe title="PDF" src={`${url}#toolbar=0&view=FitH`} style={FILL} />
          <Button
            label="Open in a browser tab"
            icon="open-in-new"
            variant="quiet"
            onPress={() => window.open(url)}
          />
        </View>
      )
    );
  };
}
