import { VOICE_LOCALES, keywordNames } from '@cube-timer/core/keywords';
import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { reportingFailure } from '../../../flows/report-failure';
import { editUserProfile, useUserProfile } from '../../../store/user-profile';
import { useVoiceStatus } from '../../../store/voice-status';
import { AppText } from '../../../ui/AppText';
import { BottomSheet } from '../../../ui/BottomSheet';
import { themedStyles } from '../../../ui/palette';
import { Touchable } from '../../../ui/Touchable';

export function VoiceLanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const { voiceLocale } = useUserProfile();

  async function choose(locale: string): Promise<void> {
    if (!(await reportingFailure(editUserProfile({ voiceLocale: locale })))) return;
    useVoiceStatus.setState({ failure: null });
    onClose();
  }

  return (
    <BottomSheet title="Voice language" onClose={onClose}>
      <AppText variant="label" tone="muted">
        Go, Check, Stop, Done and Cancel work in every language.
      </AppText>
      <View role="radiogroup" aria-label="Voice language">
        {VOICE_LOCALES.map(({ locale, name }) => {
          const chosen = locale === voiceLocale;
          const ownWords = keywordNames(locale);
          return (
            <Touchable
              key={locale}
              role="radio"
              aria-label={name}
              aria-checked={chosen}
              onPress={() => void choose(locale)}
              style={[styles.option, chosen && styles.chosen]}
            >
              <AppText variant="label" tone={chosen ? 'onPrimary' : 'text'}>
                {name}
              </AppText>
              {ownWords !== keywordNames() && (
                <AppText variant="caption" tone={chosen ? 'onPrimary' : 'muted'}>
                  {Object.values(ownWords).join(', ')}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const useStyles = themedStyles((palette) => ({
  option: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.control,
  },
  chosen: { backgroundColor: palette.primary },
}));
