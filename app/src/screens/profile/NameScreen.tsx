import {zodResolver} from '@hookform/resolvers/zod';
import {LIMITS, displayNameField} from '@staffroom/protocol';
import {useForm} from 'react-hook-form';
import {FormTextField} from 'src/components/inputs/FormTextField';
import {SaveScreen} from 'src/components/layout/SaveScreen';
import {useMe} from 'src/hooks/account/useMe';
import {z} from 'zod';

import {useSaveProfile} from './hooks/useSaveProfile';

export function NameScreen() {
  const {displayName} = useMe();
  const saveProfile = useSaveProfile();
  const form = useForm({
    resolver: zodResolver(z.object({displayName: displayNameField})),
    defaultValues: {displayName},
  });
  return (
    <SaveScreen
      title="Your name"
      action="Save name"
      form={form}
      save={change => saveProfile(change, 'Name saved')}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="Colleagues see this in chats, tasks and the calendar."
        limit={LIMITS.displayName}
        autoCapitalize="words"
        autoComplete="name"
      />
    </SaveScreen>
  );
}
