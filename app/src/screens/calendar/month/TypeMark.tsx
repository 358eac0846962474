import type {EventType} from '@staffroom/protocol';
import {Icon} from 'src/components/text/Icon';
import {tones} from 'src/theme';

import {TYPE_LOOKS} from '../labels';

type Props = {type: EventType};

export function TypeMark({type}: Props) {
  const {icon, tone} = TYPE_LOOKS[type];
  return <Icon name={icon} size="mark" style={{color: tones[tone].ink}} />;
}
