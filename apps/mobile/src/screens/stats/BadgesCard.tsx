import { BADGE_RULES } from '@cube-timer/core/achievements';
import { formatCount } from '@cube-timer/core/results';
import { RADII, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { activeDays } from '../../store/active-days';
import { useFromRecords, useRecordList } from '../../store/records';
import { useToday } from '../../store/today';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';

export function BadgesCard(): ReactElement {
  const styles = useStyles();
  const earned = new Set(useRecordList('badge').map(({ id }) => id));
  const today = useToday();
  const streak = useFromRecords(() => activeDays().currentStreak(today));
  return (
    <Card
      title={`Streak: ${formatCount(streak, 'day')}`}
      detail="Days in a row with a solve or a drill"
    >
      <Inline wrap style={styles.grid}>
        {BADGE_RULES.map(({ id, name, goal }) => {
          const has = earned.has(id);
          return (
            <View
              key={id}
              accessible
              role="img"
              aria-label={`${name}: ${has ? 'earned' : 'not earned'}. ${goal}.`}
              style={[styles.badge, has && styles.earned]}
            >
              <Inline gap="xs">
                <Icon
                  name={has ? 'ribbon' : 'ribbon-outline'}
                  size={18}
                  tone={has ? 'onPrimary' : 'muted'}
                />
                <AppText variant="label" bold tone={has ? 'onPrimary' : 'text'}>
                  {name}
                </AppText>
              </Inline>
              <AppText variant="caption" tone={has ? 'onPrimary' : 'muted'}>
                {goal}
              </AppText>
            </View>
          );
        })}
      </Inline>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { alignItems: 'stretch' },
  badge: {
    flexGrow: 1,
    minWidth: '45%',
    padding: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.control,
  },
  earned: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
