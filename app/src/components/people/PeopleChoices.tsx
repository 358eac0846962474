import type {User} from '@staffroom/protocol';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {useToast} from 'src/contexts/ToastContext';
import {usePeople} from 'src/hooks/people/usePeople';
import {spacing} from 'src/theme';

import {PeoplePicker} from './PeoplePicker';

type Props = {
  initialIds: string[];
  max: number;
  excludedId?: string;
  /** Hears of each tap, so that closing the sheet in any way keeps the choice. */
  onChange: (personIds: string[]) => void;
  onDone: () => void;
};

/** The sheet of a `PeopleField`. */
export function PeopleChoices({
  initialIds,
  max,
  excludedId,
  onChange,
  onDone,
}: Props) {
  const toast = useToast();
  const everyone = usePeople();
  const [chosenIds, setChosenIds] = useState(initialIds);
  const isSingle = max === 1;
  // Those already chosen come first, even if deactivated since, so that they can be taken out.
  const people = useMemo(
    () => [
      ...everyone.filter(({id}) => initialIds.includes(id)),
      ...everyone.filter(
        ({id, active}) =>
          active && id !== excludedId && !initialIds.includes(id),
      ),
    ],
    [everyone, initialIds, excludedId],
  );

  function pick({id}: User) {
    if (isSingle) {
      onChange([id]);
      return onDone();
    }
    const ids = chosenIds.includes(id)
      ? chosenIds.filter(other => other !== id)
      : [...chosenIds, id];
    if (ids.length > max) return toast.error(`Choose at most ${max} people.`);
    setChosenIds(ids);
    onChange(ids);
  }

  return (
    <>
      <PeoplePicker
        people={people}
        multiple={!isSingle}
        selectedIds={chosenIds}
        onPick={pick}
      />
      {!isSingle && (
        <Button
          label={
            chosenIds.length > 0 ? `Done · ${chosenIds.length} chosen` : 'Done'
          }
          onPress={onDone}
          style={styles.done}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  done: {marginHorizontal: spacing.gutter, marginVertical: spacing.md},
});
