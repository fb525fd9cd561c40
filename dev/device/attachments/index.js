import chooseInBrowser from './chooseInBrowser.js';
import createPdfView from './createPdfView.jsx';

/** The pickers give what a test lined up, or else open the browser's chooser. */
export default function createAttachments(files) {
  const linedUp = [];
  let isCameraAllowed = true;
  let pickedCount = 0;

  async function pick(accept) {
    const chosen = linedUp.shift() ?? (await chooseInBrowser(accept));
    return Promise.all(
      chosen.map(async ({ bytes, name }) => {
        pickedCount += 1;
        const path = `${files.temporary}/picked-${pickedCount}`;
        await files.writeBytes(path, bytes);
        return { path, name };
      }),
    );
  }

  return {
    askForCamera: async () => isCameraAllowed,
    takePhoto: () => pick('image/*'),
    pickPhotos: () => pick('image/*'),
    pickPdfs: () => pick('application/pdf'),
    PdfView: createPdfView(files),

    /** The next picker to open gives these `{bytes, name}` files. */
    pickNext: chosen => linedUp.push(chosen),
    setCameraAllowed(isAllowed) {
      isCameraAllowed = isAllowed;
    },
  };
}
