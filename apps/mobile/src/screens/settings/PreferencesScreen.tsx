import type { Profile } from '@cube-timer/shared/records';
import type { ReactElement } from 'react';
import { reportingFailure } from '../../flows/report-failure';
import { editUserProfile, useUserProfile } from '../../store/user-profile';
import { AppText } from '../../ui/AppText';
import { TwoPanes } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { RowGroup, SwitchRow } from '../../ui/rows';
import { Selector, type Choice } from '../../ui/Selector';
import { AccountGroup } from './account/AccountGroup';
import { DataGroup } from './data/DataGroup';
import { GoalField } from './GoalField';
import { VoiceSettingsGroup } from './voice/VoiceSettingsGroup';

const THEMES: Choice<Profile['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const LEVELS: Choice<Profile['level']>[] = [
  { value: 'never', label: 'Never solved' },
  { value: 'can', label: 'Can solve' },
  { value: 'subGoal', label: 'Sub-goal' },
];

const change = (fields: Partial<Profile>): void => void reportingFailure(editUserProfile(fields));

export function PreferencesScreen(): ReactElement {
  const profile = useUserProfile();
  return (
    <Page title="Settings">
      <TwoPanes
        first={
          <>
            <RowGroup label="Theme">
              <Selector
                label="Theme"
                choices={THEMES}
                value={profile.theme}
                onChange={(theme) => change({ theme })}
              />
            </RowGroup>
            <RowGroup label="Solving">
              <AppText variant="label">Level</AppText>
              <Selector
                label="Level"
                choices={LEVELS}
                value={profile.level}
                onChange={(level) => change({ level })}
              />
              <SwitchRow
                label="Inspection"
                help={'15 seconds before a Tournament solve, or when you say "Inspect"'}
                value={profile.inspection}
                onChange={(inspection) => change({ inspection })}
              />
              <GoalField />
            </RowGroup>
            <VoiceSettingsGroup />
          </>
        }
        second={
          <>
            <AccountGroup />
            <DataGroup />
          </>
        }
      />
      <AppText variant="caption" tone="muted" centred>
        No ads and no tracking. Audio is never recorded.
      </AppText>
    </Page>
  );
}
