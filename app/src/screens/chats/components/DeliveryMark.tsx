import {View} from 'react-native';
import {Icon} from 'src/components/text/Icon';
import type {ChatEntry} from 'src/redux/live/chatSelectors';
import type {ColorName} from 'src/theme';

const MARKS = {
  pending: {icon: 'clock-outline', label: 'Waiting to send'},
  sent: {icon: 'check', label: 'Sent'},
  failed: {icon: 'alert-circle', label: 'Failed'},
} as const;

type Props = {status: ChatEntry['status']; color: ColorName};

export function DeliveryMark({status, color}: Props) {
  const {icon, label} = MARKS[status];
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} size="xs" color={color} />
    </View>
  );
}
