import {type CallKind, MOST_IN_CALL, type User} from '@staffroom/protocol';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {PeoplePicker} from 'src/components/people/PeoplePicker';
import {Text} from 'src/components/text/Text';
import {useToast} from 'src/contexts/ToastContext';
import {spacing} from 'src/theme';

import {KIND_ICONS} from '../markOfCall';

type Props = {
  kind: CallKind;
  people: User[];
  onCall: (calleeIds: string[]) => void;
};

/** The sheet for a group that is larger than a call. */
export function CalleePicker({kind, people, onCall}: Props) {
  const toast = useToast();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const room = MOST_IN_CALL[kind] - 1;
  const count = chosenIds.length;

  function toggle({id}: User) {
    if (chosenIds.includes(id))
      setChosenIds(chosenIds.filter(one => one !== id));
    else if (count < room) setChosenIds([...chosenIds, id]);
    else toast.error(`A ${kind} call has room for you and ${room} others.`);
  }

  return (
    <>
      <Text color="textSecondary" style={styles.hint}>
        {count > 0
          ? `${count} of ${room} chosen`
          : `Choose up to ${room} people for a ${kind} call.`}
      </Text>
      <PeoplePicker
        multiple
        people={people}
        selectedIds={chosenIds}
        onPick={toggle}
      />
      <Button
        icon={KIND_ICONS[kind]}
        label={
          count > 0
            ? `Call ${count} ${count === 1 ? 'person' : 'people'}`
            : 'Call'
        }
        disabled={count === 0}
        onPress={() => onCall(chosenIds)}
        style={styles.call}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: {marginHorizontal: spacing.gutter, marginBottom: spacing.md},
  call: {marginHorizontal: spacing.gutter, marginVertical: spacing.md},
});
