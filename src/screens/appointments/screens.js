import AppointmentScreen from './AppointmentScreen';
import AppointmentFormScreen from './form/AppointmentFormScreen';

export default {
  Appointment: AppointmentScreen,
  AppointmentForm: AppointmentFormScreen,
};
