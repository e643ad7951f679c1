import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, LimitedText, UnlimitedText } from './AppText';
import { Banner } from './Banner';
import { Button, IconButton } from './Button';
import { Inline, useIsTablet } from './layout';
import { themedStyles } from './palette';
import { PressShield } from './PressShield';
import { Touchable } from './Touchable';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** It holds typing that closing would lose, so it asks first. */
  unsaved?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered: at the bottom of a phone, and centred on a tablet. */
export function BottomSheet({ title, onClose, unsaved, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useIsTablet();
  const screen = useContext(NavigationContext);
  const [asking, setAsking] = useState(false);
  const dismiss = (): void => (unsaved ? setAsking(true) : onClose());
  // The browser's back button changes the screen under a sheet, which would stay over the new one.
  const onBlur = useEffectEvent(dismiss);
  useEffect(() => screen?.addListener('blur', () => onBlur()), [screen]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={dismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.centred, { paddingTop: top + SPACE.lg }]}
      >
        <Touchable
          aria-hidden
          role="none"
          tabIndex={-1}
          onPress={dismiss}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.panel, wide ? styles.floating : { paddingBottom: bottom }]}>
          <Inline style={styles.head}>
            <LimitedText>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
            </LimitedText>
            <IconButton label="Close" icon="close" onPress={dismiss} />
          </Inline>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {asking && unsaved && (
              <Banner tone="warning" text="This is not saved. Discard it?">
                <Inline>
                  <Button grow label="Keep editing" onPress={() => setAsking(false)} />
                  <Button grow kind="danger" label="Discard" onPress={onClose} />
                </Inline>
              </Banner>
            )}
            <UnlimitedText>{children}</UnlimitedText>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <PressShield />
    </Modal>
  );
}

interface ConfirmSheetProps extends Pick<BottomSheetProps, 'title' | 'onClose'> {
  detail: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** A warning to show above the detail. */
  children?: ReactNode;
}

/** Asks before something that can't be undone. */
export function ConfirmSheet({
  title,
  detail,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      {children}
      <AppText>{detail}</AppText>
      <Inline>
        <Button grow label="Cancel" onPress={onClose} />
        <Button grow kind="danger" label={confirmLabel} onPress={onConfirm} />
      </Inline>
    </BottomSheet>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  centred: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: palette.card,
  },
  floating: { borderRadius: RADII.card, marginBottom: SPACE.lg },
  head: { paddingLeft: SPACE.lg, padding: SPACE.sm },
  title: { flex: 1 },
  body: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
}));
