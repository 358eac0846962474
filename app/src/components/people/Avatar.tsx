import {Platform, StyleSheet, View} from 'react-native';
import {Icon, type IconName} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {usePerson} from 'src/hooks/people/usePerson';
import {avatarTones, radii, sizes} from 'src/theme';

import {AvatarPhoto} from './AvatarPhoto';
import {initialsOf} from './initials';

const INITIALS_SHARE = 0.38;
const ICON_SHARE = 0.55;

type Props = {
  /** Finds a person's photo, and chooses a colour that outlasts a change of name. */
  id: string;
  name: string;
  size?: keyof typeof sizes.avatar;
  /** Drawn in place of the initials, as for a group. */
  icon?: IconName;
};

export function Avatar({id, name, size = 'md', icon}: Props) {
  const {fill, ink} = toneOf(id);
  const side = sizes.avatar[size];
  const initials = icon ? '' : initialsOf(name);
  const photoKey = usePerson(id)?.photoUrl?.split('/').at(-1);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {width: side, height: side, backgroundColor: fill},
      ]}>
      {initials ? (
        <Text
          variant="heading"
          allowFontScaling={false}
          style={{
            color: ink,
            fontSize: side * INITIALS_SHARE,
            lineHeight: side,
          }}
          {...asPicture(initials)}
        />
      ) : (
        <Icon
          name={icon ?? 'account'}
          style={{color: ink, fontSize: side * ICON_SHARE}}
        />
      )}
      {/* Keyed, since a list's reused row must never show the last row's face. */}
      {!!photoKey && <AvatarPhoto key={photoKey} photoKey={photoKey} />}
    </View>
  );
}

// In a browser index.html draws them. As text they would count as part of a button's visible
// label, which voice control expects its name to repeat.
const asPicture = (initials: string) =>
  Platform.OS === 'web' ? {dataSet: {initials}} : {children: initials};

export function toneOf(id: string) {
  const sum = [...id].reduce((total, part) => total + part.charCodeAt(0), 0);
  return avatarTones[sum % avatarTones.length] ?? avatarTones[0];
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
});
