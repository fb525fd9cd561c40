import { credentials } from '@chicory/domain/schemas/auth';
import {
  Button,
  Form,
  FormError,
  Notice,
  TextField,
  WashCard,
} from '../../components/common';
import useAppForm from '../../hooks/useAppForm';
import useServices from '../../hooks/useServices';
import useSession from '../../hooks/useSession';
import SingleSignOnButton from './SingleSignOnButton';

const SIGN_OUT_NOTICES = {
  expired: 'Your sign-in has ended. Sign in again to carry on.',
  lockedOut: 'You were signed out after five failed attempts to unlock.',
  noPractice: 'This account has no active practice. Ask the practice’s owner.',
};

export default function SignInScreen() {
  const { session } = useServices();
  const { signOutCause } = useSession();
  const form = useAppForm({
    schema: credentials,
    defaultValues: { email: '', password: '' },
    onSubmit: session.signIn,
  });

  return (
    <WashCard title="Welcome back" message="Use your practice’s web account.">
      {signOutCause && (
        <Notice
          tone="amber"
          icon="information-outline"
          message={SIGN_OUT_NOTICES[signOutCause]}
        />
      )}
      <Form form={form}>
        <TextField
          name="email"
          label="Email"
          keyboardType="email-address"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          name="password"
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        <FormError />
        <Button label="Sign in" onPress={form.submit} />
      </Form>
      <SingleSignOnButton />
    </WashCard>
  );
}
