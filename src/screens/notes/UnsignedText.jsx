import { unsentTextOf } from '@chicory/domain/noteDraft';
import { useState } from 'react';
import {
  Button,
  Card,
  ConfirmSheet,
  InsetPanel,
  Notice,
  Text,
} from '../../components/common';
import { useDraft, useDrafts } from './useDrafts';

/** An addendum that was begun, or what this phone held when the note was signed elsewhere. */
export default function UnsignedText({ noteId }) {
  const drafts = useDrafts();
  const text = useDraft(noteId, unsentTextOf);
  const isAddendum = useDraft(noteId, draft => draft.addendum !== null);
  const [isAsking, setAsking] = useState(false);

  return (
    <Card>
      <Notice
        tone="amber"
        title={isAddendum ? 'Unsigned addendum' : 'Signed elsewhere'}
        message="This text is only on this phone, and not in the signed note."
      />
      <InsetPanel>
        <Text selectable>{text}</Text>
      </InsetPanel>
      <Button
        label="Discard this text"
        variant="quiet"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title="Discard this text?"
        message="It is deleted for good. The signed note stays as it is."
        confirmLabel="Discard text"
        cancelLabel="Keep text"
        danger
        onConfirm={() => drafts.forget(noteId)}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}
