import {zodResolver} from '@hookform/resolvers/zod';
import {LIMITS, chatEndpoints} from '@staffroom/protocol';
import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {Button} from 'src/components/buttons/Button';
import {Banner} from 'src/components/feedback/Banner';
import {FormTextField} from 'src/components/inputs/FormTextField';
import {useSubmit} from 'src/hooks/forms/useSubmit';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';

import {NeedsConnection} from './NeedsConnection';

type Props = {
  draft: string;
  /** The opener keeps what was typed, in case the sheet is closed. */
  onDraft: (name: string) => void;
  verb: 'Create' | 'Rename';
  onSave: (name: string) => Promise<void>;
};

export function GroupNameForm({draft, onDraft, verb, onSave}: Props) {
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: zodResolver(chatEndpoints.rename.body),
    defaultValues: {name: draft},
  });
  const {errors, isSubmitting} = form.formState;
  const typed = useWatch({control: form.control, name: 'name'});
  useEffect(() => onDraft(typed), [onDraft, typed]);
  const submit = useSubmit(form, ({name}) => onSave(name));

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Group name"
        placeholder="Such as Late shift"
        limit={LIMITS.groupName}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => !isOffline && void submit()}
      />
      <NeedsConnection to={`${verb.toLowerCase()} the group`} />
      {!isOffline && !!errors.root?.message && (
        <Banner inset tone="danger" message={errors.root.message} />
      )}
      <Button
        label={`${verb} group`}
        loading={isSubmitting}
        disabled={isOffline}
        onPress={submit}
      />
    </>
  );
}
