import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import pathOf from './pathOf';

// The right to read a picked document lapses, so it is copied at once.
async function copyToCache({ uri, name }) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'attachment.pdf' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('The picked document could not be copied.');
  }
  return { path: pathOf(copy.localUri), name };
}

export async function pickPdfs() {
  try {
    const picked = await pick({ type: types.pdf, allowMultiSelection: true });
    return await Promise.all(picked.map(copyToCache));
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}
