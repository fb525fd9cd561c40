import { useGetLocationsQuery } from '../../../store/practiceApi';
import CatalogList from './CatalogList';

function rowOf({ name, address, isVirtual }) {
  return isVirtual
    ? { icon: 'video-outline', label: name, hint: 'Video visits' }
    : { icon: 'map-marker-outline', label: name, hint: address };
}

export default function LocationsScreen() {
  return (
    <CatalogList
      title="Locations"
      noun="location"
      query={useGetLocationsQuery()}
      formRoute="LocationForm"
      rowOf={rowOf}
      empty={{
        icon: 'map-marker-outline',
        title: 'No locations yet',
        message: 'Add where you see clients, in person or by video.',
      }}
    />
  );
}
