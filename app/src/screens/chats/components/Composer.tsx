import {useRef} from 'react';
import {
  Platform,
  StyleSheet,
  type TextInput,
  type TextInputKeyPressEvent,
  View,
} from 'react-native';
import {IconButton} from 'src/components/buttons/IconButton';
import {BareInput} from 'src/components/inputs/BareInput';
import {Text} from 'src/components/text/Text';
import {useComposer} from 'src/hooks/chat/useComposer';
import {colors, radii, shadows, sizes, spacing} from 'src/theme';

type Props = {conversationId: string; onQueued: () => void};

/** At a desk, Enter sends. It still breaks the line with Shift, or picks a word in an input method. */
function isSendKey({nativeEvent}: TextInputKeyPressEvent) {
  if (Platform.OS !== 'web' || !(nativeEvent instanceof KeyboardEvent))
    return false;
  const {key, shiftKey, isComposing} = nativeEvent;
  return (
    key === 'Enter' &&
    !shiftKey &&
    !isComposing &&
    !window.matchMedia('(pointer: coarse)').matches
  );
}

export function Composer({conversationId, onQueued}: Props) {
  const {draft, setDraft, send, canSend, problem} = useComposer(
    conversationId,
    onQueued,
  );
  const input = useRef<TextInput>(null);

  function submit() {
    input.current?.focus();
    void send();
  }

  return (
    <View style={styles.card}>
      {problem && (
        <Text
          role="alert"
          variant="caption"
          color="dangerText"
          style={styles.problem}>
          {problem}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          {/* A browser's text area does not grow by itself, so this unseen copy sets the height. */}
          <Text aria-hidden variant="input" style={[styles.text, styles.sizer]}>
            {`${draft} `}
          </Text>
          <BareInput
            ref={input}
            multiline
            aria-label="Message"
            placeholder="Message"
            value={draft}
            onChangeText={setDraft}
            onKeyPress={event => {
              if (isSendKey(event)) {
                event.preventDefault();
                submit();
              }
            }}
            style={[StyleSheet.absoluteFill, styles.text]}
          />
        </View>
        <IconButton
          icon="send"
          label="Send"
          color="accent"
          disabled={!canSend}
          onPress={submit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    margin: spacing.md,
    marginTop: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.white,
  },
  problem: {paddingHorizontal: spacing.md, paddingTop: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'flex-end'},
  field: {
    flex: 1,
    minHeight: sizes.composer.min,
    maxHeight: sizes.composer.max,
    overflow: 'hidden',
  },
  text: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  sizer: {opacity: 0},
});
