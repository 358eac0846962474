import {type Task, hasRole} from '@staffroom/protocol';
import {Button} from 'src/components/buttons/Button';
import {Fact} from 'src/components/lists/Fact';
import {Icon} from 'src/components/text/Icon';
import {useMe} from 'src/hooks/account/useMe';

import {RHYTHM_LOOKS} from '../labels';
import {useStopRepeat} from '../useStopRepeat';

type Props = {repeat: NonNullable<Task['repeat']>; creatorId: string};

export function RepeatFact({repeat, creatorId}: Props) {
  const me = useMe();
  const {stop, isLoading} = useStopRepeat(repeat.id, 'No more will be made.');

  return (
    <Fact
      label="Repeats"
      value={RHYTHM_LOOKS[repeat.rhythm].label}
      picture={<Icon name="repeat" color="textSecondary" />}
      right={
        (me.id === creatorId || hasRole(me, 'superAdmin')) && (
          <Button
            compact
            variant="text"
            label="Stop repeating"
            loading={isLoading}
            onPress={stop}
          />
        )
      }
    />
  );
}
