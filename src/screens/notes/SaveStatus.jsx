import { hasConflict, isSigned, isUnsent } from '@chicory/domain/noteDraft';
import { Column, Icon, Row, Text } from '../../components/common';
import { tones } from '../../theme';
import { useDraftsState } from './useDrafts';

const STATUSES = {
  server: {
    tone: 'green',
    icon: 'cloud-check-outline',
    label: 'Saved on the server',
  },
  phone: {
    tone: 'grey',
    icon: 'cellphone-check',
    label: 'Saved on this phone',
  },
  conflict: {
    tone: 'amber',
    icon: 'sync-alert',
    label: 'Saved on this phone until you choose what to keep',
  },
  addendum: {
    tone: 'amber',
    icon: 'text-box-plus-outline',
    label: 'An unsigned addendum is on this phone',
  },
  refused: {
    tone: 'red',
    icon: 'cloud-alert-outline',
    label: 'Saved on this phone only',
  },
  unsaved: {
    tone: 'red',
    icon: 'alert-circle-outline',
    label: 'Not saved yet. This phone’s storage may be full.',
  },
};

function statusOf(draft, storageFailed) {
  if (!draft || !isUnsent(draft)) {
    return 'server';
  }
  if (storageFailed) {
    return 'unsaved';
  }
  if (isSigned(draft)) {
    return 'addendum';
  }
  if (hasConflict(draft)) {
    return 'conflict';
  }
  return draft.refusal ? 'refused' : 'phone';
}

export default function SaveStatus({ noteId, onlyUnsent }) {
  const status = useDraftsState(({ byId, storageFailed }) =>
    statusOf(byId[noteId], storageFailed),
  );
  if (onlyUnsent && status === 'server') {
    return null;
  }

  const { tone, icon, label } = STATUSES[status];
  return (
    <Row gap="sm">
      <Icon name={icon} color={tones[tone].text} />
      <Column grow>
        <Text variant="supporting" color={tones[tone].text}>
          {label}
        </Text>
      </Column>
    </Row>
  );
}
