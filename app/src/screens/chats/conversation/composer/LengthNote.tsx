import {LIMITS, countCharacters} from '@staffroom/protocol';
import {StyleSheet} from 'react-native';
import {Text} from 'src/components/text/Text';
import {spacing} from 'src/theme';

const WARN_WITHIN = 200;

type Props = {text: string; problem: string | undefined};

export function LengthNote({text, problem}: Props) {
  const left = LIMITS.messageText - countCharacters(text.trim());
  if (left > WARN_WITHIN) return null;
  return (
    <Text
      role={problem ? 'alert' : undefined}
      variant="caption"
      color={problem ? 'dangerText' : 'textSecondary'}
      style={styles.note}>
      {problem
        ? `${problem}. Remove ${-left}.`
        : `${left} of ${LIMITS.messageText} characters left`}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: {paddingHorizontal: spacing.md, paddingTop: spacing.sm},
});
