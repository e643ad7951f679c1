import { formatCount, parseGoal } from '@cube-timer/core/results';
import type { SolverLevel } from '@cube-timer/shared/records';
import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { ImportButton } from '../../components/import/ImportButton';
import { finishOnboarding } from '../../flows/onboarding';
import { preloadCube } from '../../flows/preload-cube';
import { logError } from '../../lib/device/errors';
import { sessionSolves, useFromRecords } from '../../store/records';
import { AppText, LimitedText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column, Inline } from '../../ui/layout';
import { lazyPart } from '../../ui/lazy-part';
import { Page } from '../../ui/Page';
import { themedStyles } from '../../ui/palette';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toasts';
import { Touchable } from '../../ui/Touchable';

const SignInSheet = lazyPart(async () => (await import('./SignInSheet')).SignInSheet);
const SolvingCube = lazyPart(async () => (await import('./SolvingCube')).SolvingCube);

const CUBE_SIZE = 104;

const LEVELS: { level: SolverLevel; label: string; detail: string }[] = [
  { level: 'never', label: 'Never solved', detail: 'Learn in seven steps, on your own cube.' },
  { level: 'can', label: 'Can solve', detail: 'Time solves by voice, and get faster.' },
  {
    level: 'subGoal',
    label: 'Sub-goal',
    detail: '“Sub” means under. Get under a goal time.',
  },
];

const countSolves = (): number =>
  sessionSolves.sessionIds().reduce((sum, id) => sum + sessionSolves.of(id).solves.length, 0);

export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const [level, setLevel] = useState<SolverLevel | null>(null);
  const [goalText, setGoalText] = useState('');
  const [goalError, setGoalError] = useState<string>();
  const [signingIn, setSigningIn] = useState(false);
  const solveCount = useFromRecords(countSolves);
  const asksForGoal = level === 'can' || level === 'subGoal';

  const choose = (chosen: SolverLevel): void => {
    setLevel(chosen);
    if (chosen === 'never') preloadCube();
  };
  const finish = (): void => {
    const goal = parseGoal(asksForGoal ? goalText : '');
    setGoalError(goal.error);
    if (level && goal.error === undefined) void finishOnboarding(level, goal.goalMs);
  };
  const reportNotLoaded = (error: unknown): void => {
    logError(error);
    setSigningIn(false);
    showToast('Sign in could not be opened. Check your connection.');
  };

  return (
    <Page
      footer={
        <Button
          kind="primary"
          label="Continue"
          disabled={level === null}
          onPress={finish}
          style={styles.measure}
        />
      }
    >
      <Column gap="lg" style={[styles.measure, styles.sheet]}>
        <Inline>
          <Column gap="xs" style={styles.name}>
            <LimitedText>
              <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
                Voice Cube Timer
              </AppText>
              <AppText variant="label" tone="muted">
                Learn to solve the cube, then time yourself by voice. Any cube works, even offline.
              </AppText>
            </LimitedText>
          </Column>
          <View style={styles.cube}>
            <ErrorBoundary fallback={null} onError={logError}>
              <SolvingCube size={CUBE_SIZE} />
            </ErrorBoundary>
          </View>
        </Inline>
        <Column gap="sm" role="radiogroup" aria-label="Where are you now?">
          <AppText variant="heading">Where are you now?</AppText>
          {LEVELS.map((option) => {
            const chosen = option.level === level;
            return (
              <Touchable
                key={option.level}
                role="radio"
                aria-label={option.label}
                aria-checked={chosen}
                accessibilityHint={option.detail}
                onPress={() => choose(option.level)}
                style={[styles.option, chosen && styles.chosen]}
              >
                <AppText bold tone={chosen ? 'onPrimary' : 'text'}>
                  {option.label}
                </AppText>
                <AppText variant="label" tone={chosen ? 'onPrimary' : 'muted'}>
                  {option.detail}
                </AppText>
              </Touchable>
            );
          })}
        </Column>
        {asksForGoal && (
          <TextField
            label="Goal time in seconds (optional)"
            help="From 5 to 300. You can change it in Settings."
            inputMode="decimal"
            value={goalText}
            onChangeText={setGoalText}
            onSubmitEditing={finish}
            error={goalError}
          />
        )}
        <Column gap="sm">
          <AppText variant="label" tone="muted">
            {solveCount > 0
              ? `${formatCount(solveCount, 'solve')} brought in. Choose your level to go on.`
              : 'Already have solves? Bring them from your account, a backup or another timer.'}
          </AppText>
          <Inline>
            <Button grow icon="log-in-outline" label="Sign in" onPress={() => setSigningIn(true)} />
            <ImportButton grow />
          </Inline>
        </Column>
      </Column>
      {signingIn && (
        <ErrorBoundary fallback={null} onError={reportNotLoaded}>
          <SignInSheet onClose={() => setSigningIn(false)} />
        </ErrorBoundary>
      )}
    </Page>
  );
}

const useStyles = themedStyles((palette) => ({
  measure: { alignSelf: 'center', width: '100%', maxWidth: SIZES.sheet },
  sheet: { flexGrow: 1, justifyContent: 'center' },
  name: { flex: 1 },
  cube: { width: CUBE_SIZE, height: CUBE_SIZE },
  option: {
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.card,
  },
  chosen: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
