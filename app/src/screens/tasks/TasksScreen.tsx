import {type TaskFilter, hasRole} from '@staffroom/protocol';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FloatingButton} from 'src/components/buttons/FloatingButton';
import {SubTabs} from 'src/components/tabs/SubTabs';
import {useMe} from 'src/hooks/account/useMe';
import {useAppNavigation} from 'src/navigation/useAppNavigation';

import {TaskFilters} from './components/TaskFilters';
import {TaskList} from './components/TaskList';

const VIEWS = [
  {value: 'mine', label: 'Mine', leastRole: 'employee'},
  {value: 'assignedByMe', label: 'Assigned by me', leastRole: 'manager'},
  {value: 'team', label: 'Team', leastRole: 'employee'},
] as const;

export function TasksScreen() {
  const me = useMe();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<TaskFilter>({view: 'mine'});
  const change = (part: Partial<TaskFilter>) =>
    setFilter(last => ({...last, ...part}));

  return (
    <View style={styles.screen}>
      <SubTabs
        options={VIEWS.filter(view => hasRole(me, view.leastRole))}
        value={filter.view}
        onChange={view => change({view})}
      />
      <TaskFilters filter={filter} onChange={change} />
      <TaskList
        key={JSON.stringify(filter)}
        filter={filter}
        onClearFilters={() => setFilter({view: filter.view})}
      />
      {hasRole(me, 'manager') && (
        <FloatingButton
          label="New task"
          onPress={() => navigation.navigate('TaskEditor')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
