import { titleOf } from '@chicory/domain/invoices';
import { useNavigation } from '@react-navigation/native';

const PATHS = { invoice: 'pdf', receipt: 'receipt' };

/** Opens the 'invoice' or the 'receipt' in the viewer, where it can be shared. */
export default function useOpenPdf(invoice) {
  const navigation = useNavigation();

  return document => {
    const title = titleOf(invoice, document);
    navigation.navigate('PdfViewer', {
      apiPath: `/invoices/${invoice.id}/${PATHS[document]}`,
      fileName: `${title}.pdf`,
      title,
      canShare: true,
    });
  };
}
