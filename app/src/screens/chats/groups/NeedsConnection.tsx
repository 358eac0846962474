import type {StyleProp, ViewStyle} from 'react-native';
import {Banner} from 'src/components/feedback/Banner';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';

type Props = {to: string; style?: StyleProp<ViewStyle>};

/** Says why a control is switched off while offline. */
export function NeedsConnection({to, style}: Props) {
  return (
    useIsOffline() && (
      <Banner inset message={`Needs connection to ${to}.`} style={style} />
    )
  );
}
