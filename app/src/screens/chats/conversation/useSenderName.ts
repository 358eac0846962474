import {YOU} from 'src/helpers/chatLines';
import {useMe} from 'src/hooks/account/useMe';
import {usePerson} from 'src/hooks/people/usePerson';

export function useSenderName(senderId: string | undefined) {
  const sender = usePerson(senderId);
  return useMe().id === senderId ? YOU : (sender?.displayName ?? 'Colleague');
}
