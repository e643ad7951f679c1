import { SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LazyTodayRecap } from '../../components/stats/LazyTodayRecap';
import { useTimerState } from '../../store/timer-state';
import { AppText, LimitedText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Inline } from '../../ui/layout';

const close = (): void => useTimerState.setState({ recapping: false });

/** Takes the scramble's place after Disarm. It is no sheet, since the user may only be pausing. */
export function RecapCard(): ReactElement {
  return (
    <Card>
      <LimitedText>
        <Inline spread style={styles.head}>
          <AppText role="heading" aria-level={2} variant="heading">
            Today
          </AppText>
          <IconButton label="Close recap" icon="close" onPress={close} />
        </Inline>
        <LazyTodayRecap onLeave={close} />
      </LimitedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { marginVertical: -SPACE.sm, marginRight: -SPACE.sm },
});
