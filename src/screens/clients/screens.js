import ClientFormScreen from './ClientFormScreen';
import ClientScreen from './ClientScreen';
import IntakeFormScreen from './IntakeFormScreen';

export default {
  Client: ClientScreen,
  ClientForm: ClientFormScreen,
  IntakeForm: IntakeFormScreen,
};
