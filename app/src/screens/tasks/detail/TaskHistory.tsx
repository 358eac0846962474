import type {Task} from '@staffroom/protocol';
import {Banner} from 'src/components/feedback/Banner';
import {Spinner} from 'src/components/feedback/Spinner';
import {Text} from 'src/components/text/Text';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';

import {HistoryEntry} from './HistoryEntry';
import {NoteForm} from './NoteForm';
import {Section} from './Section';
import {useTaskCommand} from './useTaskCommand';
import type {TaskEvents} from './useTaskEvents';

type Props = {
  task: Task;
  history: TaskEvents;
  canComment: boolean;
  now: number;
};

export function TaskHistory({task, history, canComment, now}: Props) {
  const {events, isError, retry} = history;
  const offline = useIsOffline();
  const send = useTaskCommand(task);
  return (
    <Section title="History">
      {events?.map(event => (
        <HistoryEntry
          key={event.id}
          event={event}
          earlierProof={(event.proofKeys ?? []).filter(
            key => !task.proofKeys.includes(key),
          )}
          now={now}
        />
      ))}
      {!events && offline && (
        <Text color="textSecondary">
          The history will load when you are connected again.
        </Text>
      )}
      {!events && !offline && !isError && <Spinner small />}
      {isError && !offline && (
        <Banner
          inset
          message="The latest history did not load."
          action={{label: 'Try again', onPress: retry}}
        />
      )}
      {canComment && <NoteForm taskId={task.id} action="comment" send={send} />}
    </Section>
  );
}
