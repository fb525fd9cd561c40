import { DateField, TextField } from '../../components/common';
import useToday from '../../hooks/useToday';
import NamesakeNotice from './NamesakeNotice';

export default function ClientIdentityFields({ form, onOpenNamesake }) {
  const today = useToday();

  return (
    <>
      <TextField
        name="firstName"
        label="First name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        name="lastName"
        label="Last name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateField
        name="dob"
        label="Date of birth"
        optional
        minimum="1900-01-01"
        maximum={today}
        openAt="1990-01-01"
      />
      <NamesakeNotice control={form.control} onOpen={onOpenNamesake} />
      <TextField
        name="email"
        label="Email"
        optional
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        name="phone"
        label="Phone"
        optional
        keyboardType="phone-pad"
        autoCorrect={false}
      />
    </>
  );
}
