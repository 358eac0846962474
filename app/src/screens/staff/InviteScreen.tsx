import {useEffect} from 'react';
import {Button} from 'src/components/buttons/Button';
import {TextField} from 'src/components/inputs/TextField';
import {FormScreen} from 'src/components/layout/FormScreen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {useLeaveGuard} from 'src/hooks/ui/useLeaveGuard';
import type {ScreenProps} from 'src/navigation/types';

import {InviteePreview} from './components/InviteePreview';
import {NotInvited} from './components/NotInvited';
import {StandingFields} from './components/StandingFields';
import {countPeople, useInviteForm} from './hooks/useInviteForm';

export function InviteScreen({navigation}: ScreenProps<'Invite'>) {
  const form = useInviteForm();
  const {people, status} = form;
  useLeaveGuard(form.text.trim() !== '');
  useEffect(() => {
    if (status === 'done') navigation.popTo('Staff');
  }, [status, navigation]);

  return (
    <FormScreen
      header={
        <ScreenHeader
          title="Invite people"
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <Button
          label={
            people.length > 0
              ? `Invite ${countPeople(people.length)}`
              : 'Invite'
          }
          loading={status === 'sending'}
          onPress={form.submit}
        />
      }>
      <TextField
        multiline
        label="E-mail addresses"
        hint="Type one, or paste a list from an e-mail or a spreadsheet, with or without names."
        placeholder="name@company.com"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="email-address"
        readOnly={status === 'sending'}
        value={form.text}
        onChangeText={form.edit}
        error={form.error}
      />
      <NotInvited entries={form.notInvited} />
      <StandingFields value={form.standing} onChange={form.changeStanding} />
      {form.notInvited.length === 0 && <InviteePreview people={people} />}
    </FormScreen>
  );
}
