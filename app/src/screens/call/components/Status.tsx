import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Text} from 'src/components/text/Text';

type Props = {children: string; isOutcome?: boolean};

/** Where a call stands. A screen reader says each change. */
export function Status({children, isOutcome}: Props) {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(children),
    [children],
  );
  return (
    <Text
      role="status"
      variant={isOutcome ? 'heading' : 'input'}
      color={isOutcome ? 'text' : 'textSecondary'}
      centered
      numberOfLines={3}>
      {children}
    </Text>
  );
}
