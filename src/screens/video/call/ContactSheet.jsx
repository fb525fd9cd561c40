import { dialLinkOf } from '@chicory/domain/dialLink';
import {
  DetailRow,
  QueryView,
  Section,
  Sheet,
  Text,
} from '../../../components/common';
import useContactLinks from '../../../hooks/useContactLinks';
import { useGetClientQuery } from '../../../store/clientsApi';

export default function ContactSheet({ room, visible, onClose }) {
  const { call } = useContactLinks();
  // Asked for before the sheet opens, because it is needed most when the network has gone.
  const query = useGetClientQuery(room.clientId);

  function dialProps(text) {
    return {
      value: text || 'None on file',
      onPress: dialLinkOf(text) ? () => call(text) : undefined,
    };
  }

  return (
    <Sheet visible={visible} title={room.clientName} onClose={onClose}>
      <QueryView query={query}>
        {client => (
          <Section>
            <DetailRow
              icon="phone-outline"
              label="Phone"
              {...dialProps(client.phone)}
            />
            <DetailRow
              icon="phone-alert-outline"
              label="Emergency contact"
              {...dialProps(client.emergencyContact)}
            />
            <DetailRow
              icon="map-marker-outline"
              label="Address"
              value={client.address}
            />
          </Section>
        )}
      </QueryView>
      <Text variant="supporting">
        The room stays open while you make a phone call.
      </Text>
    </Sheet>
  );
}
