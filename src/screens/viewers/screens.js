import PdfViewerScreen from './PdfViewerScreen';
import PhotoViewerScreen from './PhotoViewerScreen';

export default { PdfViewer: PdfViewerScreen, PhotoViewer: PhotoViewerScreen };
