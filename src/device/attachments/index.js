import { askForCamera } from '../mediaPermissions';
import PdfView from './PdfView';
import { pickPdfs } from './documents';
import { pickPhotos, takePhoto } from './photos';

/** Each picker resolves to `[{path, name}]`, which is empty if it was closed. */
export default { askForCamera, takePhoto, pickPhotos, pickPdfs, PdfView };
