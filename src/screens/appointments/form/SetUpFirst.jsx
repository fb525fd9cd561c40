import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/common';
import useCan from '../../../hooks/useCan';

const STEPS = {
  services: {
    noun: 'service',
    route: 'ServiceForm',
    icon: 'medical-bag',
    purpose: 'A service gives a visit its length and price.',
  },
  locations: {
    noun: 'location',
    route: 'LocationForm',
    icon: 'map-marker-outline',
    purpose: 'A location says where a visit is held, or that it is by video.',
  },
};

export function missingForBooking(sources) {
  return Object.keys(STEPS).find(
    list => !sources[list].some(record => record.active),
  );
}

export default function SetUpFirst({ missing }) {
  const navigation = useNavigation();
  const canAdd = useCan('managePractice');
  const { noun, route, icon, purpose } = STEPS[missing];

  return (
    <EmptyState
      icon={icon}
      title={`First, a ${noun}`}
      message={
        canAdd ? purpose : `${purpose} Ask an admin or the owner to add one.`
      }
      action={
        canAdd && {
          label: `Add a ${noun}`,
          icon: 'plus',
          onPress: () => navigation.navigate(route),
        }
      }
    />
  );
}
