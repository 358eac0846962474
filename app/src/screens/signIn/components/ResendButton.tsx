import {authEndpoints} from '@staffroom/protocol';
import {useState} from 'react';
import {failureOf} from 'src/apis/ApiError';
import {apiClient} from 'src/apis/client';
import {Button} from 'src/components/buttons/Button';
import {useToast} from 'src/contexts/ToastContext';

type Props = {email: string; onSent: () => void};

export function ResendButton({email, onSent}: Props) {
  const toast = useToast();
  const [isSending, setIsSending] = useState(false);

  async function resend() {
    setIsSending(true);
    try {
      await apiClient.request(authEndpoints.sendCode, {body: {email}});
      toast.show('A new code is on its way');
      onSent();
    } catch (error) {
      toast.error(failureOf(error).message);
    } finally {
      setIsSending(false);
    }
  }

  return (
    <Button
      compact
      variant="text"
      label="Send a new code"
      loading={isSending}
      onPress={resend}
    />
  );
}
