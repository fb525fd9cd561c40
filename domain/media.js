const MEGABYTE = 1024 * 1024;

export const JPEG_MIME = 'image/jpeg';
export const PNG_MIME = 'image/png';
export const PDF_MIME = 'application/pdf';
export const AUDIO_MIME = 'audio/aac';
export const ATTACHMENT_MIMES = [JPEG_MIME, PNG_MIME, PDF_MIME];

export const MAX_ATTACHMENT_BYTES = 10 * MEGABYTE;
// Twice what the app's recorder makes in 90 minutes.
export const MAX_AUDIO_BYTES = 100 * MEGABYTE;
export const MAX_CHUNK_BYTES = MEGABYTE;
/** A photo with a longer side is scaled down. */
export const PHOTO_SIDE_PIXELS = 3072;

export const WRONG_TYPE = 'Only JPEG, PNG and PDF files can be attached.';
export const TOO_LARGE = 'An attachment can be at most 10 MB.';

/** How much of a file `mimeOf` needs. */
export const SIGNATURE_BYTES = 32;

const SIGNATURES = {
  [JPEG_MIME]: /^\xFF\xD8\xFF/,
  [PNG_MIME]: /^\x89PNG\r\n/,
  // Some scanners and web exports put a byte-order mark or blank lines first.
  [PDF_MIME]: /^(\xEF\xBB\xBF)?\s*%PDF-/,
  [AUDIO_MIME]: /^\xFF[\xF0\xF1\xF8\xF9]/,
};

/** The type that a file's first bytes show, whatever its name or label says. */
export function mimeOf(leadingBytes) {
  const start = String.fromCharCode(...leadingBytes.slice(0, SIGNATURE_BYTES));
  return Object.keys(SIGNATURES).find(mime => SIGNATURES[mime].test(start));
}

export function isPhoto(mime) {
  return mime === JPEG_MIME || mime === PNG_MIME;
}

export function extensionOf(mime) {
  return mime === JPEG_MIME ? 'jpg' : mime.split('/')[1];
}
