import {ROLE_LABELS, type User, matchesSearch} from '@staffroom/protocol';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {FloatingButton} from 'src/components/buttons/FloatingButton';
import {SearchField} from 'src/components/inputs/SearchField';
import {Screen} from 'src/components/layout/Screen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {ListState} from 'src/components/lists/ListState';
import {LongList} from 'src/components/lists/LongList';
import {usePeople} from 'src/hooks/people/usePeople';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';
import type {ScreenProps} from 'src/navigation/types';
import {TurnNotice} from 'src/screens/call/TurnNotice';
import {sizes, spacing} from 'src/theme';

import {StaffRow} from './components/StaffRow';

const searchTextOf = ({displayName, email, role, isFieldStaff, active}: User) =>
  [
    displayName,
    email,
    ROLE_LABELS[role],
    isFieldStaff ? 'field' : '',
    active ? '' : 'deactivated',
  ].join(' ');

export function StaffScreen({navigation}: ScreenProps<'Staff'>) {
  const people = usePeople();
  const isOffline = useIsOffline();
  const [query, setQuery] = useState('');
  const found = useMemo(
    () =>
      people
        .filter(person => matchesSearch(searchTextOf(person), query))
        .sort((a, b) => Number(b.active) - Number(a.active)),
    [people, query],
  );
  const isLoaded = people.length > 0;

  return (
    <Screen>
      <ScreenHeader
        title="Staff admin"
        subtitle={
          isLoaded
            ? `${people.filter(person => person.active).length} active`
            : undefined
        }
        onBack={() => navigation.goBack()}
      />
      <SearchField
        label="Search by name, e-mail or role"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {found.length === 0 ? (
        <ListState
          loading={!isLoaded && !isOffline}
          offline={!isLoaded}
          empty={{
            icon: 'account-search-outline',
            title: 'Nobody found',
            message: 'Check the spelling, or invite them.',
          }}
        />
      ) : (
        <LongList
          data={found}
          keyExtractor={person => person.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            query ? null : <TurnNotice style={styles.search} />
          }
          renderItem={({item}) => (
            <StaffRow
              person={item}
              onPress={() =>
                navigation.navigate('StaffMember', {userId: item.id})
              }
            />
          )}
        />
      )}
      <FloatingButton
        icon="account-plus"
        label="Invite people"
        onPress={() => navigation.navigate('Invite')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: spacing.gutter, marginBottom: spacing.sm},
  list: {paddingBottom: sizes.floatingClearance},
});
