import { DateField, TextField } from '../../components/common';
import useToday from '../../hooks/useToday';
import NamesakeNotice from './NamesakeNotice';

// The phone would offer its owner's details, and learn the client's.
const UNSUGGESTED = { autoComplete: 'off', autoCorrect: false };

export default function ClientIdentityFields({ form, onOpenNamesake }) {
  const today = useToday();

  return (
    <>
      <TextField
        name="firstName"
        label="First name"
        autoCapitalize="words"
        {...UNSUGGESTED}
      />
      <TextField
        name="lastName"
        label="Last name"
        autoCapitalize="words"
        {...UNSUGGESTED}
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
        {...UNSUGGESTED}
      />
      <TextField
        name="phone"
        label="Phone"
        optional
        keyboardType="phone-pad"
        {...UNSUGGESTED}
      />
    </>
  );
}
