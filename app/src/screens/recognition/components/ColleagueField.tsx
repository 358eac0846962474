import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {PeopleField} from 'src/components/people/PeopleField';

type Props<Values extends FieldValues, Parsed> = {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  title: string;
  excludedId?: string;
};

export function ColleagueField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...sheet
}: Props<Values, Parsed>) {
  const {field, fieldState} = useController({control, name});
  return (
    <PeopleField
      {...sheet}
      label="Colleague"
      placeholder="Choose a colleague"
      max={1}
      value={field.value ? [field.value] : []}
      onChange={([id]) => field.onChange(id)}
      error={fieldState.error?.message}
    />
  );
}
