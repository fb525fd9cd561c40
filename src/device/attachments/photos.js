import { PHOTO_SIDE_PIXELS } from '@chicory/domain/media';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import pathOf from './pathOf';

// A quality below 1 in the compatible mode turns HEIC into JPEG and drops GPS.
const OPTIONS = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: PHOTO_SIDE_PIXELS,
  maxHeight: PHOTO_SIDE_PIXELS,
  assetRepresentationMode: 'compatible',
};

function filesOf({ assets = [], errorCode }) {
  if (errorCode) {
    throw new Error(`The photo picker failed: ${errorCode}`);
  }
  return assets.map(asset => ({ path: pathOf(asset.uri) }));
}

/** The picker never asks for the camera. Denied, it fails on Android and shows black on iOS. */
export async function takePhoto() {
  return filesOf(
    await launchCamera({ ...OPTIONS, presentationStyle: 'fullScreen' }),
  );
}

export async function pickPhotos(selectionLimit) {
  return filesOf(await launchImageLibrary({ ...OPTIONS, selectionLimit }));
}
