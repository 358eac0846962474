import {ALERT_CATEGORIES, type AlertCategory} from '@staffroom/protocol';
import {failureOf} from 'src/apis/ApiError';
import {Banner} from 'src/components/feedback/Banner';
import {Spinner} from 'src/components/feedback/Spinner';
import {ListRow} from 'src/components/lists/ListRow';
import {SwitchRow} from 'src/components/lists/SwitchRow';
import type {IconName} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {useToast} from 'src/contexts/ToastContext';
import {CATEGORY_NAMES} from 'src/device/alert';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';
import {alertSettingsApi} from 'src/redux/alerts/settings';

const ROWS: Record<AlertCategory, {icon: IconName; subtitle: string}> = {
  chat: {icon: 'chat-outline', subtitle: 'Messages and mentions'},
  tasks: {icon: 'clipboard-check-outline', subtitle: 'New, changed and due'},
  announcements: {icon: 'bullhorn-outline', subtitle: 'News for all staff'},
  calendar: {
    icon: 'calendar-month-outline',
    subtitle: 'Reminders and changes',
  },
  recognition: {icon: 'trophy-outline', subtitle: 'Points and honours'},
};

export function AlertSwitches() {
  const toast = useToast();
  const {
    data: settings,
    error,
    refetch,
  } = alertSettingsApi.useAlertSettingsQuery();
  const [change] = alertSettingsApi.useChangeAlertSettingsMutation();
  const isOffline = useIsOffline();

  const switchTo = (category: AlertCategory, isOn: boolean) =>
    void change({[category]: isOn})
      .unwrap()
      .catch((failure: unknown) => toast.error(failureOf(failure).message));

  return (
    <>
      {settings ? (
        ALERT_CATEGORIES.map(category => (
          <SwitchRow
            key={category}
            {...ROWS[category]}
            title={CATEGORY_NAMES[category]}
            value={settings[category]}
            onChange={isOn => switchTo(category, isOn)}
          />
        ))
      ) : error || isOffline ? (
        <Banner
          message="Your choices did not load."
          action={{label: 'Try again', onPress: () => void refetch()}}
        />
      ) : (
        <Spinner />
      )}
      <ListRow
        icon="phone-outline"
        title="Calls"
        right={<Text color="textSecondary">Always on</Text>}
      />
    </>
  );
}
