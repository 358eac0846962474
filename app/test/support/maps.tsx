// Stands in for react-native-maps, drawing each marker as a button.
import {Pressable, View} from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export const Marker = (props: any) => <Pressable role="button" {...props} />;

export default function MapView(props: any) {
  return <View testID="map" {...props} />;
}
