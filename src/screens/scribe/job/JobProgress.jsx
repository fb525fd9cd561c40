import { useNavigation } from '@react-navigation/native';
import { Button, Text } from '../../../components/common';
import DraftSteps from './DraftSteps';
import JobFrame from './JobFrame';

export default function JobProgress({ subject, onDiscard, hint, ...steps }) {
  const navigation = useNavigation();
  return (
    <JobFrame
      subject={subject}
      onDiscard={onDiscard}
      footer={
        <Button
          label="Review it later"
          variant="outlined"
          onPress={() => navigation.goBack()}
        />
      }
    >
      <DraftSteps {...steps} />
      <Text variant="supporting" center>
        {hint}
      </Text>
    </JobFrame>
  );
}
