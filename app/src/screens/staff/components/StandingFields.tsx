import {ROLES, ROLE_LABELS, type Role, type User} from '@staffroom/protocol';
import {PillRow} from 'src/components/buttons/PillRow';
import {Field} from 'src/components/inputs/Field';
import {SwitchRow} from 'src/components/lists/SwitchRow';

const ROLE_OPTIONS = ROLES.map(value => ({value, label: ROLE_LABELS[value]}));

const ROLE_HINTS: Record<Role, string> = {
  employee: 'Chats, and works on tasks.',
  manager: 'Also creates and assigns tasks.',
  superAdmin: 'Also invites people and controls their access.',
};

export type Standing = Pick<User, 'role' | 'isFieldStaff'>;

type Props = {value: Standing; onChange: (change: Partial<Standing>) => void};

export function StandingFields({value, onChange}: Props) {
  return (
    <>
      <Field label="Role" hint={ROLE_HINTS[value.role]}>
        <PillRow
          label="Role"
          options={ROLE_OPTIONS}
          value={value.role}
          onChange={role => role !== value.role && onChange({role})}
        />
      </Field>
      <SwitchRow
        flush
        title="Field staff"
        subtitle="Works away from the company’s sites"
        value={value.isFieldStaff}
        onChange={isFieldStaff => onChange({isFieldStaff})}
      />
    </>
  );
}
