import { minutesFor } from '@chicory/domain/visitTimes';
import { useWatch } from 'react-hook-form';
import { Card, SelectField, TextField } from '../../../components/common';
import useSession from '../../../hooks/useSession';
import memberOption from '../../../utils/memberOption';
import onOffer from '../../../utils/onOffer';
import { bookableMembers } from './values';
import WhenFields from './WhenFields';

const serviceOption = ({ id, name, durationMin }) => ({
  value: id,
  label: name,
  hint: `${durationMin} min`,
});

const locationOption = ({ id, name, address, isVirtual }) => ({
  value: id,
  label: name,
  hint: isVirtual ? 'Video visit' : address,
  icon: isVirtual ? 'video-outline' : 'map-marker-outline',
});

export default function VisitFields({
  sources,
  editedVisit,
  clientField,
  repeatFields,
}) {
  const { member: me } = useSession();
  const { services, locations, members } = sources;
  const [serviceId, locationId] = useWatch({
    name: ['serviceId', 'locationId'],
  });
  const service = services.find(({ id }) => id === serviceId);

  return (
    <>
      <Card>
        {clientField}
        <SelectField
          name="serviceId"
          label="Service"
          placeholder="Choose a service"
          options={onOffer(services, serviceId).map(serviceOption)}
        />
        <SelectField
          name="memberId"
          label="Practitioner"
          placeholder="Choose a practitioner"
          options={bookableMembers(members, me).map(memberOption)}
        />
        <SelectField
          name="locationId"
          label="Location or video"
          placeholder="Choose a location"
          options={onOffer(locations, locationId).map(locationOption)}
        />
      </Card>
      <Card>
        <WhenFields
          appointmentId={editedVisit?.id}
          durationMin={service && minutesFor(service, editedVisit)}
        />
        {repeatFields}
      </Card>
      <Card>
        <TextField
          name="noteToClient"
          label="Note to client"
          hint="Goes in the email, if you send one."
          multiline
          optional
        />
      </Card>
    </>
  );
}
