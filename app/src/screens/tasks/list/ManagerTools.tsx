import type {TaskFilter} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {IconButton} from 'src/components/buttons/IconButton';
import {Spinner} from 'src/components/feedback/Spinner';
import {useAppNavigation} from 'src/navigation/useAppNavigation';
import {sizes, spacing} from 'src/theme';

import {useExport} from './useExport';

type Props = {filter: TaskFilter; withOverview: boolean};

export function ManagerTools({filter, withOverview}: Props) {
  const navigation = useAppNavigation();
  const {exportList, isExporting} = useExport(filter);
  return (
    <View style={styles.tools}>
      {withOverview && (
        <IconButton
          icon="chart-box-outline"
          label="Team overview"
          onPress={() => navigation.navigate('TaskOverview')}
        />
      )}
      {isExporting ? (
        <View style={styles.busy}>
          <Spinner small />
        </View>
      ) : (
        <IconButton
          icon="tray-arrow-down"
          label="Export this list as CSV"
          onPress={exportList}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: {flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm},
  busy: {width: sizes.touch, alignItems: 'center'},
});
