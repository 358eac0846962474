import {type Task, type TaskAction, hasRole} from '@staffroom/protocol';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {IconButton} from 'src/components/buttons/IconButton';
import {ScreenFooter} from 'src/components/layout/ScreenFooter';
import {ListRow} from 'src/components/lists/ListRow';
import {useSheet} from 'src/contexts/SheetContext';
import {useMe} from 'src/hooks/account/useMe';
import {usePerson} from 'src/hooks/people/usePerson';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';
import {borders, colors, spacing} from 'src/theme';

import {ActionProblem} from './ActionProblem';
import type {Attempt} from './useAttempt';
import type {Proof} from './useProof';
import {type ButtonName, useTaskButtons} from './useTaskButtons';

const NEXT_STEPS: ButtonName[] = ['accept', 'done', 'approve'];
const REFUSALS: ButtonName[] = ['reject', 'reopen'];
const IN_SHEET: ButtonName[] = [
  'edit',
  'reassign',
  'handOver',
  'copy',
  'cancel',
];
const MORE = 'More actions';

type Props = {
  task: Task;
  actions: TaskAction[];
  proof: Proof;
  sending: Attempt;
};

export function TaskActions({task, actions, proof, sending}: Props) {
  const sheet = useSheet();
  const offline = useIsOffline();
  const isManager = hasRole(useMe(), 'manager');
  const hasLeft = usePerson(task.assigneeId)?.active === false;
  const [triedVersion, setTriedVersion] = useState<number>();
  const {attempt, isBusy, problem} = sending;
  const buttons = useTaskButtons(task, sending, send => {
    if (proof.obstacle) setTriedVersion(task.version);
    else void attempt(() => proof.handIn(send));
  });

  const isOffered = (name: ButtonName) =>
    name === 'copy' ? isManager : actions.includes(name);
  const needsSomeone = task.status === 'rejected' || hasLeft;
  const main = NEXT_STEPS.concat(needsSomeone ? 'reassign' : []).find(
    isOffered,
  );
  const refusal = REFUSALS.find(isOffered);
  const rest = IN_SHEET.filter(name => isOffered(name) && name !== main);
  const [first] = rest;
  if (!main && !first) return null;

  const showMore = () =>
    sheet.open({
      title: MORE,
      flush: true,
      content: rest.map(name => (
        <ListRow
          key={name}
          icon={buttons[name].icon}
          title={buttons[name].label}
          danger={name === 'cancel'}
          onPress={() => {
            sheet.close();
            buttons[name].onPress();
          }}
        />
      )),
    });
  const secondary = {variant: 'secondary', style: styles.button} as const;
  const cannotAct = offline || isBusy;

  return (
    <View style={styles.footer}>
      <ScreenFooter>
        <ActionProblem
          problem={(triedVersion === task.version && proof.obstacle) || problem}
        />
        <View style={styles.row}>
          {first && main && (
            <IconButton
              icon="dots-horizontal"
              label={MORE}
              disabled={cannotAct}
              onPress={showMore}
            />
          )}
          {first && !main && (
            <Button
              {...secondary}
              {...(rest.length === 1
                ? buttons[first]
                : {label: MORE, onPress: showMore})}
              loading={isBusy}
              disabled={offline}
            />
          )}
          {refusal && (
            <Button
              {...secondary}
              label={buttons[refusal].label}
              disabled={cannotAct}
              onPress={buttons[refusal].onPress}
            />
          )}
          {main === 'done' && proof.hasRoom && (
            <Button
              {...secondary}
              label="Add photo"
              disabled={isBusy || proof.isPreparing}
              onPress={proof.add}
            />
          )}
          {main && (
            <Button
              label={buttons[main].label}
              loading={isBusy}
              disabled={offline || proof.isPreparing}
              onPress={buttons[main].onPress}
              style={styles.button}
            />
          )}
        </View>
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {borderTopWidth: borders.thin, borderColor: colors.divider},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  button: {flex: 1, paddingHorizontal: spacing.sm},
});
