import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { signInSchema, signUpSchema, type Credentials } from '../../../domain/account/credentials';
import { signInWithEmail, signInWithGoogle, signUpWithEmail } from '../../api/signIn';
import { requestGoogleIdToken } from '../../platform/googleSignIn';
import { useAction } from '../common/useAction';

const PURPOSES = {
  signIn: { schema: signInSchema, send: signInWithEmail },
  signUp: { schema: signUpSchema, send: signUpWithEmail },
};

/** The two ways in: an e-mail form, and Google. */
export function useCredentials(purpose: keyof typeof PURPOSES) {
  const { schema, send } = PURPOSES[purpose];
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const byEmail = useAction(({ email, password }: Credentials) => send(email, password), {
    inline: true,
  });
  const byGoogle = useAction(
    async () => {
      const token = await requestGoogleIdToken();
      if (token) await signInWithGoogle(token);
    },
    { needsConnection: true },
  );
  return { purpose, form, byEmail, byGoogle, submit: () => form.handleSubmit(byEmail.run)() };
}
