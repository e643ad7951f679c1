import { RADII, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { useAnnounced } from './announce';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Inline } from './layout';
import { themedStyles } from './palette';

type BannerTone = 'info' | 'success' | 'warning' | 'danger';

const ICONS: Record<BannerTone, IconName> = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** Says what happened, in place. Its children are the ways forward. */
export function Banner({
  text,
  tone = 'info',
  children,
}: {
  text: string;
  tone?: BannerTone;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  useAnnounced(text);
  return (
    <Column gap="sm" style={styles.box}>
      <Inline role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
        <Icon name={ICONS[tone]} tone={tone} />
        <AppText variant="label" style={styles.text}>
          {text}
        </AppText>
      </Inline>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { padding: SPACE.md, borderRadius: RADII.control, backgroundColor: palette.surface },
  text: { flex: 1 },
}));
