import {FormScreen} from 'src/components/layout/FormScreen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {ListState} from 'src/components/lists/ListState';
import {usePeople} from 'src/hooks/people/usePeople';
import {usePerson} from 'src/hooks/people/usePerson';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';
import type {ScreenProps} from 'src/navigation/types';

import {MemberForm} from './components/MemberForm';

export function StaffMemberScreen({
  route,
  navigation,
}: ScreenProps<'StaffMember'>) {
  const person = usePerson(route.params.userId);
  const isLoaded = usePeople().length > 0;
  const isOffline = useIsOffline();
  return (
    <FormScreen
      header={
        <ScreenHeader title="Staff member" onBack={() => navigation.goBack()} />
      }>
      {person ? (
        <MemberForm key={person.id} person={person} />
      ) : (
        <ListState
          loading={!isLoaded && !isOffline}
          offline={isOffline}
          empty={{
            icon: 'account-search-outline',
            title: 'Nobody found',
            message: 'This link names nobody in the company.',
            action: {
              label: 'See all staff',
              onPress: () => navigation.popTo('Staff'),
            },
          }}
        />
      )}
    </FormScreen>
  );
}
