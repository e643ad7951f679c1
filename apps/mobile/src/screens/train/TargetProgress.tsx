import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, LimitedText } from '../../ui/AppText';
import { Inline } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';

/** How far a block of the routine has got. */
export function TargetProgress({ done, target }: { done: number; target: number }): ReactElement {
  return (
    <Inline>
      <View style={styles.bar}>
        <ProgressBar label="Progress" done={Math.min(done, target)} total={target} />
      </View>
      <LimitedText>
        <AppText variant="caption" tone={done < target ? 'muted' : 'success'} tabular>
          {done < target ? `${done} of ${target}` : `All ${target} done`}
        </AppText>
      </LimitedText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
});
