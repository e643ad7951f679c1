import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import { createRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';
import type { ToastProps } from 'react-native-toast-notifications/lib/typescript/toast';
import { announce } from './announce';
import { AppText } from './AppText';
import { Inline } from './layout';
import { themedStyles } from './palette';
import { Touchable } from './Touchable';

const TOAST_MS = 5000;
const WIDEST = 360;
/** Room at each side for the top bar's Back, and for its action. */
const SIDE_ROOM = SIZES.touchTarget + SPACE.lg;

const container = createRef<ToastContainer>();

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
  announce(text);
  // Without `onPress` the library marks everything inside the toast as disabled.
  container.current?.show(text, { data: once, onPress: container.current.hide });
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

/**
 * Toasts sit over the title, where they hide neither the tabs nor a page's main action. The library
 * takes every touch across the width that it is given, so it is given only the toast's own.
 */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <>
      {children}
      <View style={styles.overlay}>
        <View style={styles.lane}>
          <ToastContainer
            ref={container}
            placement="top"
            // The library keeps clear of the status bar by itself only on iOS.
            offsetTop={Platform.OS === 'ios' ? 0 : top}
            duration={TOAST_MS}
            swipeEnabled={false}
            renderToast={(toast) => <ToastBody {...toast} />}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    paddingHorizontal: SIDE_ROOM,
    pointerEvents: 'box-none',
  },
  lane: {
    flex: 1,
    width: '100%',
    maxWidth: WIDEST,
    pointerEvents: 'box-none',
    // In a browser the library's box is `fixed`, and keeps inside its parent only if that has a transform.
    transform: [{ translateX: 0 }],
  },
  toast: {
    width: '100%',
    minHeight: SIZES.touchTarget,
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    // Parts it from a chosen option beneath, which has the same colour.
    borderWidth: 2,
    borderColor: palette.page,
    borderRadius: RADII.control,
    backgroundColor: palette.primary,
  },
  text: { flex: 1, paddingVertical: SPACE.sm },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionText: { textDecorationLine: 'underline' },
}));
