import {
  MAX_ATTACHMENTS,
  TOO_MANY_ATTACHMENTS,
} from '@chicory/domain/schemas/messages';
import { useState } from 'react';
import {
  IconButton,
  OptionSheet,
  PermissionNotice,
  Sheet,
  toast,
} from '../../components/common';
import useDevice from '../../hooks/useDevice';

const SOURCES = [
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { value: 'gallery', label: 'Choose photos', icon: 'image-multiple-outline' },
  {
    value: 'files',
    label: 'Choose a PDF',
    hint: 'Up to 10 MB',
    icon: 'file-document-outline',
  },
];

const FAILURES = {
  camera: 'The photo could not be taken. Try again.',
  gallery: 'That photo could not be opened. Try again.',
  files: 'That file could not be opened. Try again.',
};

export default function AttachButton({ draft }) {
  const { attachments } = useDevice();
  const [isChoosing, setChoosing] = useState(false);
  const [isCameraDenied, setCameraDenied] = useState(false);
  const room = MAX_ATTACHMENTS - draft.attachments.length;

  const pickers = {
    async camera() {
      const isAllowed = await attachments.askForCamera();
      setCameraDenied(!isAllowed);
      return isAllowed ? attachments.takePhoto() : [];
    },
    gallery: () => attachments.pickPhotos(room),
    files: () => attachments.pickPdfs(),
  };

  async function attachFrom(source) {
    try {
      const refusals = await draft.attach(await pickers[source]());
      if (refusals.length > 0) {
        toast.error(refusals.join(' '));
      }
    } catch {
      toast.error(FAILURES[source]);
    }
  }

  function offerSources() {
    if (room > 0) {
      setChoosing(true);
    } else {
      toast.error(TOO_MANY_ATTACHMENTS);
    }
  }

  return (
    <>
      <IconButton
        icon="paperclip"
        label="Attach"
        variant="tinted"
        onPress={offerSources}
      />
      <OptionSheet
        visible={isChoosing}
        title="Add an attachment"
        options={SOURCES}
        onPick={attachFrom}
        onClose={() => setChoosing(false)}
      />
      <Sheet
        visible={isCameraDenied}
        title="Take a photo"
        onClose={() => setCameraDenied(false)}
      >
        <PermissionNotice
          title="Chicory cannot use the camera"
          message="Allow the camera in Settings to take a photo for this message. It is not saved to your gallery."
        />
      </Sheet>
    </>
  );
}
