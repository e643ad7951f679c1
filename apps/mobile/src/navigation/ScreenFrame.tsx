import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform, StyleSheet, View } from 'react-native';
import { causeOf, logError } from '../lib/device/errors';
import { EmptyNotice } from '../ui/EmptyNotice';
import { Page, PagePlaceContext, type PagePlace } from '../ui/Page';

function ScreenError({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Page title="Something went wrong">
      <EmptyNotice
        title="This screen could not be shown"
        detail={`Your solves and progress are safe. ${causeOf(error)}`}
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </Page>
  );
}

/** What every screen stands in: an error or a slow load in one leaves the others working. */
export function ScreenFrame({
  place,
  children,
}: {
  place: PagePlace;
  children: ReactNode;
}): ReactElement {
  // In a browser, a tab that is only covered would still be reached by the Tab key.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <PagePlaceContext value={place}>
      <View style={hidden ? styles.hidden : styles.fill}>
        <ErrorBoundary FallbackComponent={ScreenError} onError={logError}>
          {children}
        </ErrorBoundary>
      </View>
    </PagePlaceContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
