import { useNavigation } from '@react-navigation/native';

/** The action, for a header or an empty list, that opens the booking form with `params`. */
export default function useBookingAction(params) {
  const navigation = useNavigation();
  return {
    label: 'Book a visit',
    icon: 'plus',
    needsNetwork: true,
    onPress: () => navigation.navigate('AppointmentForm', params),
  };
}
