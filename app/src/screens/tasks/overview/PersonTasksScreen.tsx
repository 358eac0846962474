import {useState} from 'react';
import {Screen} from 'src/components/layout/Screen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {Avatar} from 'src/components/people/Avatar';
import {usePerson} from 'src/hooks/people/usePerson';
import type {ScreenProps} from 'src/navigation/types';

import {UNKNOWN_PERSON} from '../labels';
import {type Narrowing, TaskBrowser} from '../list/TaskBrowser';

export function PersonTasksScreen({
  navigation,
  route,
}: ScreenProps<'PersonTasks'>) {
  const {userId} = route.params;
  const name = usePerson(userId)?.displayName ?? UNKNOWN_PERSON;
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  return (
    <Screen>
      <ScreenHeader
        title={name}
        subtitle="Tasks"
        left={<Avatar id={userId} name={name} />}
        onBack={() => navigation.goBack()}
      />
      <TaskBrowser
        view="team"
        personId={userId}
        narrowing={narrowing}
        onNarrow={setNarrowing}
        nothing={{
          title: 'No tasks',
          message: `Tasks given to ${name} appear here.`,
        }}
      />
    </Screen>
  );
}
