import {LinkedText} from 'src/components/text/LinkedText';

import {findMentions} from '../mentions';
import {usePeopleAmong} from '../usePeopleAmong';

type Props = {
  text: string;
  mentionIds: string[];
  isOwn: boolean;
  onLongPress?: () => void;
};

export function MessageText({text, mentionIds, isOwn, onLongPress}: Props) {
  const mentioned = usePeopleAmong(mentionIds);
  return (
    <LinkedText
      testID="message-text"
      text={text}
      mentions={findMentions(text, mentioned)}
      isOnAccent={isOwn}
      onLinkLongPress={onLongPress}
    />
  );
}
