import { fullName } from '@chicory/domain/names';
import { useState } from 'react';
import {
  Button,
  Card,
  Checkbox,
  Divider,
  Notice,
  QueryView,
  Screen,
  Text,
} from '../../components/common';
import useServices from '../../hooks/useServices';
import { useGetClientQuery } from '../../store/clientsApi';
import ClientHeading from '../clients/ClientHeading';
import ObstacleNotice from './ObstacleNotice';
import TemplateChoice from './TemplateChoice';
import useMicrophoneAccess from './useMicrophoneAccess';
import { useRecordings } from './useRecordings';
import { KIND_WORDING } from './wording';

export default function ConsentScreen({ navigation, route: { params } }) {
  // The key keeps one client's tick from carrying over to another.
  return <Consent key={params.clientId} navigation={navigation} {...params} />;
}

function Consent({ navigation, clientId, appointmentId, kind }) {
  const { recording } = useServices();
  const clientQuery = useGetClientQuery(clientId);
  const access = useMicrophoneAccess();
  const [consentAt, setConsentAt] = useState(null);
  const [templateId, setTemplateId] = useState();
  const other = useRecordings().find(
    one => one.status === 'open' && one.consentAt !== consentAt,
  );
  const wording = KIND_WORDING[kind];
  const clientName = clientQuery.data && fullName(clientQuery.data);
  const canStart = consentAt && clientName && !access.isBlocked && !other;

  async function start() {
    if (await access.ask()) {
      const jobId = await recording.begin({
        clientId,
        clientName,
        appointmentId,
        templateId,
        kind,
        consentAt,
      });
      navigation.replace('ScribeJob', { jobId });
    }
  }

  return (
    <Screen
      title={wording.title}
      footer={
        <Button
          label="Start recording"
          icon="microphone"
          disabled={!canStart}
          onPress={start}
        />
      }
    >
      {access.obstacle && <ObstacleNotice obstacle={access.obstacle} />}
      {other && (
        <Notice
          tone="amber"
          title="Another recording is open"
          message={`Stop or discard the recording of ${other.clientName} first.`}
          action={{
            label: 'Open recording',
            onPress: () => recording.offer(other.key),
          }}
        />
      )}
      <QueryView query={clientQuery}>
        {() => (
          <>
            <Card>
              <ClientHeading
                record={{ clientId, clientName }}
                detail={wording.purpose}
              />
              <Divider />
              <Checkbox
                label="Client consented verbally"
                hint={wording.consent}
                checked={consentAt !== null}
                onChange={checked =>
                  setConsentAt(checked ? new Date().toISOString() : null)
                }
              />
            </Card>
            <TemplateChoice
              appointmentId={appointmentId}
              value={templateId}
              onChange={setTemplateId}
            />
            <Text variant="supporting">
              You review the draft before you sign it. The audio is deleted 30
              days after signing, or as soon as you discard it.
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
