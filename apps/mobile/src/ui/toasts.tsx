import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toast, ToastProvider } from 'react-native-toast-notifications';
import type { ToastProps } from 'react-native-toast-notifications/lib/typescript/toast';
import { AppText } from './AppText';
import { Inline } from './layout';
import { themedStyles } from './palette';
import { Touchable } from './Touchable';

const TOAST_MS = 5000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

/** Shows for 5 s. An action, such as Undo, runs at most once. */
export function showToast(text: string, action?: ToastAction): void {
  let used = false;
  const once = action && {
    label: action.label,
    onPress: () => {
      if (!used) action.onPress();
      used = true;
    },
  };
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  // Without `onPress` the library marks everything inside the toast as disabled.
  Toast.show(text, { data: once, onPress: Toast.hide });
}

function ToastBody({ message, data, onHide }: ToastProps): ReactElement {
  const styles = useStyles();
  const action: ToastAction | undefined = data;
  return (
    <Inline role="status" aria-live="polite" style={styles.toast}>
      <AppText variant="label" tone="onPrimary" style={styles.text}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            action.onPress();
            onHide();
          }}
        >
          <AppText variant="label" tone="onPrimary" bold style={styles.actionText}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Inline>
  );
}

/** Toasts sit over the title, where they hide neither the tabs nor a page's main action. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <ToastProvider
      placement="top"
      // The library keeps clear of the status bar by itself only on iOS.
      offsetTop={Platform.OS === 'ios' ? 0 : top}
      duration={TOAST_MS}
      swipeEnabled={false}
      renderToast={(toast) => <ToastBody {...toast} />}
    >
      {children}
    </ToastProvider>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    maxWidth: '76%',
    minHeight: SIZES.touchTarget,
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADII.control,
    backgroundColor: palette.primary,
  },
  text: { flexShrink: 1, paddingVertical: SPACE.sm },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionText: { textDecorationLine: 'underline' },
}));
