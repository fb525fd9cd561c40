import {
  Column,
  IconButton,
  InsetPanel,
  Pill,
  Row,
  Text,
} from '../../../components/common';
import formatDuration from '../../../utils/formatDuration';

export default function Passage({ passage, isMarked, playback }) {
  const from = formatDuration(passage.startMs / 1000);
  const span = `${from} to ${formatDuration(passage.endMs / 1000)}`;
  const isChosen = playback.passageId === passage.id;

  return (
    <InsetPanel>
      <Row wrap>
        <IconButton
          variant="main"
          icon={isChosen ? 'stop' : 'play'}
          label={isChosen ? 'Stop playing' : `Play ${span}`}
          busy={isChosen && playback.isLoading}
          disabled={playback.obstacle !== null}
          onPress={() => playback.choose(isChosen ? null : passage.id)}
        />
        <Column grow>
          <Text variant="label">{span}</Text>
        </Column>
        {isMarked && <Pill label="Cited" tone="violet" />}
      </Row>
      <Text>{passage.text}</Text>
    </InsetPanel>
  );
}
