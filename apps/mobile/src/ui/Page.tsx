import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { AppText, LIMITED_SCALE, LimitedText } from './AppText';
import { IconButton } from './Button';
import { Column, Inline } from './layout';
import { PageRoomContext, usePageRoom, type PageRoom } from './page-room';
import { themedStyles } from './palette';

export interface PagePlace {
  /** The edges that the page must keep clear of the system's bars by itself. */
  edges: readonly Edge[];
  goBack?: () => void;
}

/** The navigator tells each page where it stands. */
export const PagePlaceContext = createContext<PagePlace>({
  edges: ['top', 'right', 'bottom', 'left'],
});

const SCROLL_REPORT_MS = 100;

interface PageProps {
  /** Leave it out for a page with no top bar. */
  title?: string;
  /** Controls at the right of the top bar. */
  actions?: ReactNode;
  /** Heads the footer, so that no control moves when it appears. */
  notice?: ReactNode;
  /** The main action, which stays in view below the content. */
  footer?: ReactNode;
  /** Puts the footer to the right of the content, where a tall one would leave no room above it. */
  footerBeside?: boolean;
  /** Off for a page that fills the screen, or has a list of its own. */
  scroll?: boolean;
  /** The page scrolls back to its top whenever this changes. */
  scrollKey?: unknown;
  children?: ReactNode;
}

function PinnedSlot(): ReactNode {
  const styles = useStyles();
  const pinned = useStore(usePageRoom(), (room) => room.pinned);
  return (
    pinned && (
      <>
        <View style={styles.rule} />
        {pinned}
      </>
    )
  );
}

export function Page({
  title,
  actions,
  notice,
  footer,
  footerBeside,
  scroll = true,
  scrollKey,
  children,
}: PageProps): ReactElement {
  const styles = useStyles();
  const { edges, goBack } = useContext(PagePlaceContext);
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [room] = useState(() =>
    createStore<PageRoom>((_set, get) => ({
      height: Infinity,
      pinned: null,
      reveal(bottom, animated) {
        const y = bottom - get().height;
        if (y > scrolled.current) scroller.current?.scrollTo({ y, animated });
      },
    })),
  );
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);
  return (
    <SafeAreaView role="main" edges={edges} style={styles.page}>
      {title !== undefined && (
        <Inline gap="xs" style={[styles.measure, styles.bar, goBack && styles.barWithBack]}>
          {goBack && <IconButton label="Back" icon="chevron-back" onPress={goBack} />}
          <AppText
            role="heading"
            variant={goBack ? 'heading' : 'title'}
            maxFontSizeMultiplier={LIMITED_SCALE}
            style={styles.fill}
          >
            {title}
          </AppText>
          <LimitedText>{actions}</LimitedText>
        </Inline>
      )}
      <PageRoomContext value={room}>
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, footerBeside && styles.row]}>
          {scroll ? (
            <ScrollView
              ref={scroller}
              tabIndex={0}
              // A browser gives a covered page no height.
              onLayout={({ nativeEvent }) =>
                room.setState({ height: nativeEvent.layout.height || Infinity })
              }
              onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
              scrollEventThrottle={SCROLL_REPORT_MS}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.measure, styles.content]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.measure, styles.content, styles.fill]}>{children}</View>
          )}
          {footer ? (
            <Column gap="sm" style={[styles.measure, styles.footer, footerBeside && styles.beside]}>
              <LimitedText>
                {notice}
                <PinnedSlot />
                {footer}
              </LimitedText>
            </Column>
          ) : null}
        </KeyboardAvoidingView>
      </PageRoomContext>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  measure: {
    width: '100%',
    maxWidth: SIZES.content,
    alignSelf: 'center',
    paddingHorizontal: SPACE.lg,
  },
  bar: { minHeight: 56 },
  barWithBack: { paddingLeft: SPACE.xs },
  content: { flexGrow: 1, gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  rule: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: palette.border,
  },
  beside: { width: '42%', alignSelf: 'flex-end', paddingLeft: 0 },
}));
