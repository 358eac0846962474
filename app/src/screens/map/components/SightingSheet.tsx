import {StyleSheet, View} from 'react-native';
import {Tag} from 'src/components/badges/Tag';
import {ListRow} from 'src/components/lists/ListRow';
import {momentLabel} from 'src/helpers/momentLabel';
import {useNow} from 'src/hooks/ui/useNow';
import {PersonCallButtons} from 'src/screens/call/PersonCallButtons';
import {spacing} from 'src/theme';

import {useSightings} from '../hooks/useSightings';
import {STANDINGS, ageLabel} from '../sightings';

type Props = {userId: string};

export function SightingSheet({userId}: Props) {
  const sighting = useSightings()?.find(({person}) => person.id === userId);
  const now = useNow();
  const position = sighting?.position;
  return (
    <>
      {sighting && (
        <View style={styles.standing}>
          <Tag {...STANDINGS[sighting.standing]} />
        </View>
      )}
      {position ? (
        <>
          <ListRow
            icon="clock-outline"
            title="Last update"
            subtitle={`${momentLabel(position.at, now)} · ${ageLabel(position)}`}
          />
          <ListRow
            icon="map-marker-outline"
            title="Position"
            subtitle={`${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`}
          />
          <ListRow
            icon="crosshairs-gps"
            title="Accuracy"
            subtitle={
              position.accuracyM > 0
                ? `Within ${Math.ceil(position.accuracyM)} m`
                : 'Not known'
            }
          />
        </>
      ) : (
        <ListRow
          icon="map-marker-off-outline"
          title="No position"
          subtitle="Nothing was shared in the last 24 hours."
        />
      )}
      <PersonCallButtons userId={userId} />
    </>
  );
}

const styles = StyleSheet.create({
  standing: {
    flexDirection: 'row',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
});
