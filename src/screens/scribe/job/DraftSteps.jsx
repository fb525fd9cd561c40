import {
  Card,
  Column,
  Icon,
  IconTile,
  ProgressBar,
  Row,
  Text,
} from '../../../components/common';
import { colors, tones } from '../../../theme';
import formatDuration from '../../../utils/formatDuration';

const STEPS = {
  uploading: 'Sending the audio',
  waiting: 'Waiting for the scribe',
  listening: 'Listening',
  writing: 'Writing the draft',
};

const DONE = { icon: 'check-circle', color: tones.green.text, word: 'done' };
const NOW = { icon: 'record-circle-outline', color: colors.brand, word: 'now' };
const LATER = { icon: 'circle-outline', color: colors.muted, word: 'to come' };

function markOf(index, currentIndex) {
  if (index === currentIndex) {
    return NOW;
  }
  return index < currentIndex ? DONE : LATER;
}

/** `progress` runs from 0 to 1. */
export default function DraftSteps({ stage, progress, durationSec }) {
  const currentIndex = Object.keys(STEPS).indexOf(stage);

  return (
    <Card>
      <Row>
        <IconTile icon="creation" tone="violet" />
        <Column gap="none" grow>
          <Text variant="dialog" role="heading">
            Drafting…
          </Text>
          <Text variant="supporting">
            {formatDuration(durationSec)} recorded
          </Text>
        </Column>
      </Row>
      <ProgressBar label={STEPS[stage]} value={progress} />
      {Object.values(STEPS).map((label, index) => (
        <Step key={label} label={label} mark={markOf(index, currentIndex)} />
      ))}
    </Card>
  );
}

function Step({ label, mark }) {
  return (
    <Row>
      <Icon name={mark.icon} size={20} color={mark.color} />
      <Column grow>
        <Text
          variant={mark === NOW ? 'strong' : 'body'}
          aria-label={`${label}, ${mark.word}`}
        >
          {label}
        </Text>
      </Column>
    </Row>
  );
}
