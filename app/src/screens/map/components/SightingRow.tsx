import {View} from 'react-native';
import {Tag} from 'src/components/badges/Tag';
import {ListRow} from 'src/components/lists/ListRow';
import {Avatar} from 'src/components/people/Avatar';

import {STANDINGS, type Sighting, ageLabel} from '../sightings';

type Props = {sighting: Sighting; onPress: () => void};

export function SightingRow({
  sighting: {person, standing, position},
  onPress,
}: Props) {
  return (
    <ListRow
      singleLine
      title={person.displayName}
      subtitle={ageLabel(position)}
      left={<Avatar id={person.id} name={person.displayName} size="lg" />}
      right={
        <View>
          <Tag {...STANDINGS[standing]} />
        </View>
      }
      onPress={onPress}
    />
  );
}
