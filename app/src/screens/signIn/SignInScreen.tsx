import {useState} from 'react';
import {fixedServerUrl} from 'src/device/serverUrl';
import {selectServerUrl} from 'src/redux/authSlice';
import {useAppSelector} from 'src/redux/hooks';

import {CodeStep} from './components/CodeStep';
import {EmailStep} from './components/EmailStep';
import {ServerStep} from './components/ServerStep';

export function SignInScreen() {
  const serverUrl = useAppSelector(selectServerUrl);
  const [step, setStep] = useState<'server' | 'email' | 'code'>(
    serverUrl ? 'email' : 'server',
  );
  const [email, setEmail] = useState('');

  switch (step) {
    case 'server':
      return <ServerStep onDone={() => setStep('email')} />;
    case 'code':
      return <CodeStep email={email} onChangeEmail={() => setStep('email')} />;
    case 'email':
      return (
        <EmailStep
          email={email}
          onCodeSent={sentTo => {
            setEmail(sentTo);
            setStep('code');
          }}
          onChangeServer={fixedServerUrl ? undefined : () => setStep('server')}
        />
      );
  }
}
