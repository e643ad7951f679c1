import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAnnounced } from '../../../ui/announce';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Column, useIsSideways } from '../../../ui/layout';

interface PromptProps {
  title: string;
  detail: string;
  /** Fills the screen, for a device that stands a metre away. */
  large?: boolean;
  children?: ReactNode;
}

/** A letter of the largest type, with its share of the margins. */
const LARGE_LETTER_WIDTH = 38;

/** What to say, or how it went. */
export function Prompt({ title, detail, large, children }: PromptProps): ReactElement {
  useAnnounced(title);
  const beside = useIsSideways() && large;
  const room = useWindowDimensions().width / (beside ? 2 : 1);
  const isHuge = large && title.length * LARGE_LETTER_WIDTH <= room;
  return (
    <Card style={[styles.card, large && styles.large, beside && styles.beside]}>
      <Column gap="xs" role="status" aria-live="polite" style={beside && styles.half}>
        <AppText
          variant={isHuge ? 'stage' : 'hint'}
          centred
          maxFontSizeMultiplier={isHuge ? 1 : 1.5}
        >
          {title}
        </AppText>
        <AppText variant={large ? 'body' : 'label'} tone="muted" centred>
          {detail}
        </AppText>
      </Column>
      {children && (
        <Column gap={beside ? 'xs' : 'lg'} style={beside && styles.half}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg, paddingVertical: SPACE.xl },
  large: { flexGrow: 1, justifyContent: 'center' },
  beside: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.xs },
  half: { flex: 1 },
});
