import type {Announcement} from '@staffroom/protocol';
import {failureOf} from 'src/apis/ApiError';
import {Button} from 'src/components/buttons/Button';
import {Banner} from 'src/components/feedback/Banner';
import {ScreenFooter} from 'src/components/layout/ScreenFooter';
import {Text} from 'src/components/text/Text';
import {
  PINNED_ON_HOME,
  announcementsApi,
  storeAnnouncement,
} from 'src/redux/announcementsApi';
import {useAppDispatch} from 'src/redux/hooks';

type Props = {announcement: Announcement};

export function PinFooter({announcement: {id, pinned}}: Props) {
  const dispatch = useAppDispatch();
  const [pin, {isLoading, error}] =
    announcementsApi.useChangeAnnouncementMutation();

  async function toggle() {
    const {data} = await pin({id, pinned: !pinned});
    if (data) dispatch(storeAnnouncement(data));
  }

  return (
    <ScreenFooter>
      {error ? (
        <Banner inset tone="danger" message={failureOf(error).message} />
      ) : (
        <Text variant="caption" color="textSecondary" centered>
          Home shows the newest {PINNED_ON_HOME} that are pinned.
        </Text>
      )}
      <Button
        variant="secondary"
        icon={pinned ? 'pin-off-outline' : 'pin-outline'}
        label={pinned ? 'Unpin' : 'Pin to Home'}
        loading={isLoading}
        onPress={() => void toggle()}
      />
    </ScreenFooter>
  );
}
