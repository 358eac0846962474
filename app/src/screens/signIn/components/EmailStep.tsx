import {zodResolver} from '@hookform/resolvers/zod';
import {authEndpoints} from '@staffroom/protocol';
import {useForm} from 'react-hook-form';
import {apiClient} from 'src/apis/client';
import {Button} from 'src/components/buttons/Button';
import {FormTextField} from 'src/components/inputs/FormTextField';
import {useSubmit} from 'src/hooks/forms/useSubmit';
import {selectSignInNotice} from 'src/redux/authSlice';
import {useAppSelector} from 'src/redux/hooks';

import {WelcomeLayout} from './WelcomeLayout';
import {emailInputProps} from './emailInputProps';

type Props = {
  email: string;
  onCodeSent: (email: string) => void;
  onChangeServer?: () => void;
};

export function EmailStep({email, onCodeSent, onChangeServer}: Props) {
  const notice = useAppSelector(selectSignInNotice);
  const form = useForm({
    resolver: zodResolver(authEndpoints.sendCode.body),
    defaultValues: {email},
  });
  const {errors, isSubmitting, isSubmitted} = form.formState;
  const submit = useSubmit(form, async body => {
    await apiClient.request(authEndpoints.sendCode, {body});
    onCodeSent(body.email);
  });

  return (
    <WelcomeLayout
      title="Welcome to Staffroom"
      explanation="Enter your work e-mail and we will send you a code to sign in. No password needed."
      problem={isSubmitted || email ? errors.root?.message : notice}
      buttons={
        <>
          <Button label="Send code" loading={isSubmitting} onPress={submit} />
          {onChangeServer && (
            <Button
              variant="text"
              label="Change server"
              onPress={onChangeServer}
            />
          )}
        </>
      }>
      <FormTextField
        {...emailInputProps}
        control={form.control}
        name="email"
        onSubmitEditing={submit}
      />
    </WelcomeLayout>
  );
}
