import {useState} from 'react';
import {Screen} from 'src/components/layout/Screen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {SubTabs} from 'src/components/tabs/SubTabs';
import type {ScreenProps} from 'src/navigation/types';

import {Repeats} from './Repeats';
import {Workloads} from './Workloads';

const PARTS = [
  {value: 'workload', label: 'Workload'},
  {value: 'repeats', label: 'Repeats'},
] as const;

export function OverviewScreen({navigation}: ScreenProps<'TaskOverview'>) {
  const [part, setPart] = useState<'workload' | 'repeats'>('workload');
  return (
    <Screen>
      <ScreenHeader title="Team overview" onBack={() => navigation.goBack()} />
      <SubTabs options={PARTS} value={part} onChange={setPart} />
      {part === 'workload' ? <Workloads /> : <Repeats />}
    </Screen>
  );
}
