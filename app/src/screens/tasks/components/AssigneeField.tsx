import {SelectField} from 'src/components/inputs/SelectField';
import {Avatar} from 'src/components/people/Avatar';
import {PeoplePicker} from 'src/components/people/PeoplePicker';
import {useSheet} from 'src/contexts/SheetContext';
import {usePeople} from 'src/hooks/people/usePeople';
import {usePerson} from 'src/hooks/people/usePerson';

type Props = {
  value: string;
  onChange: (personId: string) => void;
  error?: string;
};

export function AssigneeField({value, onChange, error}: Props) {
  const sheet = useSheet();
  const assignee = usePerson(value);
  const pick = (personId: string) => {
    sheet.close();
    onChange(personId);
  };
  return (
    <SelectField
      label="Assignee"
      placeholder="Choose a colleague"
      value={assignee?.displayName}
      left={
        assignee && (
          <Avatar id={assignee.id} name={assignee.displayName} size="sm" />
        )
      }
      error={error}
      onPress={() =>
        sheet.open({
          title: 'Assign to',
          tall: true,
          content: <ActiveStaff value={value} onChange={pick} />,
        })
      }
    />
  );
}

function ActiveStaff({value, onChange}: Props) {
  const people = usePeople().filter(person => person.active);
  return (
    <PeoplePicker
      people={people}
      selectedIds={[value]}
      onPick={person => onChange(person.id)}
    />
  );
}
