import type {User} from '@staffroom/protocol';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {failureOf} from 'src/apis/ApiError';
import {Spinner} from 'src/components/feedback/Spinner';
import {Screen} from 'src/components/layout/Screen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {ListState} from 'src/components/lists/ListState';
import {PeoplePicker} from 'src/components/people/PeoplePicker';
import {useToast} from 'src/contexts/ToastContext';
import {useMe} from 'src/hooks/account/useMe';
import {useSyncState} from 'src/hooks/chat/useSyncState';
import {usePeople} from 'src/hooks/people/usePeople';
import type {ScreenProps} from 'src/navigation/types';
import {live} from 'src/redux/live';

export function NewChatScreen({navigation}: ScreenProps<'NewChat'>) {
  const me = useMe();
  const people = usePeople();
  const toast = useToast();
  const syncState = useSyncState();
  const [isStarting, setStarting] = useState(false);
  const colleagues = useMemo(
    () => people.filter(person => person.active && person.id !== me.id),
    [people, me.id],
  );

  async function openChatWith(colleague: User) {
    setStarting(true);
    try {
      const conversationId = await live().directChatWith(colleague.id);
      if (navigation.isFocused())
        navigation.replace('Conversation', {conversationId});
    } catch (error) {
      toast.error(failureOf(error).message, {
        label: 'Retry',
        onPress: () => void openChatWith(colleague),
      });
    } finally {
      setStarting(false);
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title="New chat"
        onBack={() => navigation.goBack()}
        right={isStarting && <Spinner small />}
      />
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={styles.body}>
        <PeoplePicker
          people={colleagues}
          onPick={colleague => !isStarting && void openChatWith(colleague)}
          empty={
            <ListState
              {...syncState}
              empty={{
                icon: 'account-multiple-outline',
                title: 'Nobody to write to yet',
                message:
                  'Colleagues appear here once a super admin invites them.',
              }}
            />
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({body: {flex: 1}});
