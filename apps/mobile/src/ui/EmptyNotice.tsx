import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './layout';

interface EmptyNoticeProps {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyNotice({ title, detail, action }: EmptyNoticeProps): ReactElement {
  return (
    <Column style={styles.centre}>
      <AppText variant="heading" centred>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText tone="muted" centred>
          {detail}
        </AppText>
      )}
      {action && <Button kind="primary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: SIZES.emptyState,
    padding: SPACE.lg,
  },
});
