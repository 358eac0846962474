import {ROLE_LABELS, type User, matchesSearch} from '@staffroom/protocol';
import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from 'src/components/feedback/EmptyState';
import {SearchField} from 'src/components/inputs/SearchField';
import {ListRow} from 'src/components/lists/ListRow';
import {LongList} from 'src/components/lists/LongList';
import {Icon} from 'src/components/text/Icon';
import {spacing} from 'src/theme';

import {Avatar} from './Avatar';

type Props = {
  people: readonly User[];
  /** Called for each tap. With `multiple`, the caller adds or removes the person. */
  onPick: (person: User) => void;
  selectedIds?: readonly string[];
  multiple?: boolean;
  /** Scrolls with the list, above the first person. */
  header?: ReactElement;
  /** Shown when there is nobody to choose from, in place of the usual sentence. */
  empty?: ReactElement;
};

export function PeoplePicker({
  people,
  onPick,
  selectedIds = [],
  multiple,
  header,
  empty,
}: Props) {
  const [query, setQuery] = useState('');
  const found = useMemo(
    () =>
      people.filter(person =>
        matchesSearch(`${person.displayName} ${person.email}`, query),
      ),
    [people, query],
  );

  const renderPerson = ({item: person}: {item: User}) => {
    const selected = selectedIds.includes(person.id);
    return (
      <ListRow
        title={person.displayName}
        subtitle={`${ROLE_LABELS[person.role]} · ${person.email}`}
        left={<Avatar id={person.id} name={person.displayName} />}
        right={
          selected ? (
            <Icon name="check-circle" color="accent" />
          ) : (
            multiple && <Icon name="circle-outline" color="fieldBorder" />
          )
        }
        singleLine
        role={multiple ? 'checkbox' : 'button'}
        checked={multiple ? selected : undefined}
        onPress={() => onPick(person)}
      />
    );
  };

  return (
    <View style={styles.picker}>
      <SearchField
        label="Search people"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <LongList
        data={found}
        keyExtractor={person => person.id}
        renderItem={renderPerson}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={header}
        ListEmptyComponent={
          people.length > 0 ? (
            <EmptyState
              icon="account-search-outline"
              title="Nobody found"
              message="Check the spelling, or try part of the name or address."
            />
          ) : (
            (empty ?? (
              <EmptyState
                icon="account-multiple-outline"
                title="No colleagues yet"
                message="They appear here once a super admin invites them."
              />
            ))
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {flex: 1},
  search: {marginHorizontal: spacing.gutter, marginBottom: spacing.sm},
});
