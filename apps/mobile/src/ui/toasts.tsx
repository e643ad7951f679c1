import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-notifications/lib/module/toast';
import { create } from 'zustand';
import { announce } from './announce';
import { AppText, LIMITED_SCALE } from './AppText';
import { Inline } from './layout';
import { themedStyles } from './palette';
import { Touchable } from './Touchable';

export const TOAST_MS = 5000;
const WIDEST = 420;
/** Room at each side for the top bar's Back, and for its action. */
const SIDE_ROOM = SIZES.touchTarget + SPACE.sm;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Notice {
  id: number;
  text: string;
  action?: ToastAction;
}

/** The first is on show, and a second waits for its five seconds to pass. */
const useNotices = create<{ notices: Notice[] }>(() => ({ notices: [] }));
let noticeCount = 0;

function remove(id: number): void {
  useNotices.setState(({ notices }) => ({ notices: notices.filter((other) => other.id !== id) }));
}

function add(content: Omit<Notice, 'id'>, waitsFor: (shown: Notice) => boolean): () => void {
  const notice = { ...content, id: ++noticeCount };
  announce(notice.text);
  useNotices.setState(({ notices: [shown] }) => ({
    notices: shown && waitsFor(shown) ? [shown, notice] : [notice],
  }));
  return () => remove(notice.id);
}

/**
 * Shows for 5 s. An action, such as Undo, runs at most once, and only another action cuts it short.
 * Returns a function that takes the toast away.
 */
export function showToast(text: string, action?: ToastAction): () => void {
  return add({ text, action }, (shown) => Boolean(shown.action) && !action);
}

/** A toast that answers nothing the user has just done, so it never hides one that does. */
export function showNews(text: string): void {
  add({ text }, () => true);
}

function act({ id, action }: Notice): void {
  if (useNotices.getState().notices[0]?.id !== id) return;
  remove(id);
  action?.onPress();
}

function ToastBody({ notice }: { notice: Notice }): ReactElement {
  const styles = useStyles();
  return (
    <Inline role="status" aria-live="polite" style={styles.toast}>
      <AppText
        variant="label"
        tone="onPrimary"
        maxFontSizeMultiplier={LIMITED_SCALE}
        style={styles.text}
      >
        {notice.text}
      </AppText>
      {notice.action && (
        <Touchable style={styles.action} onPress={() => act(notice)}>
          <AppText
            variant="label"
            tone="onPrimary"
            maxFontSizeMultiplier={LIMITED_SCALE}
            bold
            style={styles.actionText}
          >
            {notice.action.label}
          </AppText>
        </Touchable>
      )}
    </Inline>
  );
}

/**
 * One toast at a time sits over the title, where it hides no control and no content. The library's
 * own container is not used: its empty safe-area views take touches, and it can revive a closed toast.
 */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const notice: Notice | undefined = useNotices(({ notices }) => notices[0]);
  if (!notice) return null;
  const close = (): void => remove(notice.id);
  return (
    <View style={[styles.lane, { top }]}>
      <Toast
        key={notice.id}
        id={String(notice.id)}
        open
        message={notice.text}
        placement="top"
        duration={TOAST_MS}
        onHide={close}
        onDestroy={close}
        renderToast={() => <ToastBody notice={notice} />}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  lane: { position: 'absolute', left: SIDE_ROOM, right: SIDE_ROOM, pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: WIDEST,
    minHeight: SIZES.touchTarget,
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADII.control,
    backgroundColor: palette.primary,
  },
  text: { flex: 1, paddingVertical: SPACE.xs },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionText: { textDecorationLine: 'underline' },
}));
