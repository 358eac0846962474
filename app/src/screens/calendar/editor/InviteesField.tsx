import {type EventInput, LIMITS} from '@staffroom/protocol';
import {useState} from 'react';
import {SwitchRow} from 'src/components/lists/SwitchRow';
import {PeopleField} from 'src/components/people/PeopleField';

type Invitees = EventInput['inviteeIds'];

type Props = {
  value: Invitees;
  onChange: (value: Invitees) => void;
  error?: string;
};

export function InviteesField({value, onChange, error}: Props) {
  // A slip of the switch must not lose the people who were chosen.
  const [setAside, setSetAside] = useState<string[]>([]);

  function inviteEveryone(isOn: boolean) {
    if (value !== 'all') setSetAside(value);
    onChange(isOn ? 'all' : setAside);
  }

  return (
    <>
      <SwitchRow
        flush
        title="Invite everyone"
        subtitle="Those who join later too"
        value={value === 'all'}
        onChange={inviteEveryone}
      />
      {value !== 'all' && (
        <PeopleField
          label="Invitees"
          title="Invite"
          placeholder="Choose one or more people"
          max={LIMITS.invitees}
          value={value}
          onChange={onChange}
          error={error}
        />
      )}
    </>
  );
}
