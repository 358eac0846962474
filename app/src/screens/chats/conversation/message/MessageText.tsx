import {Linking, Text as Span, StyleSheet} from 'react-native';
import {Text} from 'src/components/text/Text';
import {useToast} from 'src/contexts/ToastContext';
import {colors, typography} from 'src/theme';

import {usePeopleAmong} from '../usePeopleAmong';
import {isRightToLeft, textParts} from './textParts';

type Props = {
  text: string;
  mentionIds: string[];
  isOwn: boolean;
  onLongPress?: () => void;
};

export function MessageText({text, mentionIds, isOwn, onLongPress}: Props) {
  const toast = useToast();
  const mentioned = usePeopleAmong(mentionIds);
  const open = (href: string) =>
    Linking.openURL(href).catch(() =>
      toast.error('No app on this device opens that link.'),
    );

  return (
    <Text
      testID="message-text"
      color={isOwn ? 'white' : 'text'}
      style={directionOf(text)}>
      {textParts(text, mentioned).map(({href, isMention, ...part}, index) => {
        if (href) {
          return (
            <Span
              key={index}
              role="link"
              onPress={() => void open(href)}
              onLongPress={onLongPress}
              style={[styles.link, !isOwn && styles.accent]}>
              {part.text}
            </Span>
          );
        }
        if (!isMention) return part.text;
        return (
          <Span
            key={index}
            testID="mention"
            style={[styles.mention, !isOwn && styles.accent]}>
            {part.text}
          </Span>
        );
      })}
    </Text>
  );
}

/** A phone would otherwise lay every text out in the direction of the app's language. */
export const directionOf = (text: string) =>
  isRightToLeft(text) ? styles.rightToLeft : undefined;

const styles = StyleSheet.create({
  rightToLeft: {writingDirection: 'rtl', textAlign: 'right'},
  link: {textDecorationLine: 'underline'},
  mention: {fontWeight: typography.strong.fontWeight},
  accent: {color: colors.accentText},
});
