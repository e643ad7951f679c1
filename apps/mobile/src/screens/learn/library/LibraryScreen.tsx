import { CASE_SETS, groupByShape, searchFromSet } from '@cube-timer/core/cases';
import { formatCount } from '@cube-timer/core/results';
import type { CaseStatus } from '@cube-timer/shared/records';
import { SPACE } from '@cube-timer/shared/tokens';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { markKnown } from '../../../flows/train/mark-known';
import { useCaseProgress } from '../../../store/case-progress';
import type { ScreenProps } from '../../../types/routes';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { STATUS_CHOICES } from '../../../ui/cases/StatusChip';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Column, Inline, TwoPanes } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { Selector, type Choice } from '../../../ui/Selector';
import { TextField } from '../../../ui/TextField';
import { CaseGroup } from './CaseGroup';
import { openDrill } from '../../../flows/train/open';

type StatusFilter = CaseStatus | 'all';

const SET_CHOICES = CASE_SETS.map((value) => ({ value, label: value }));
const STATUS_FILTERS: Choice<StatusFilter>[] = [{ value: 'all', label: 'All' }, ...STATUS_CHOICES];
const SEARCH_MAX_CHARS = 40;
/** Enough screens to keep the longest set mounted, so that a fast scroll meets no blank rows. */
const MOUNTED_SCREENS = 61;

export function LibraryScreen({ route, navigation }: ScreenProps<'Library'>): ReactElement {
  const set = CASE_SETS.find((name) => name === route.params?.set?.toUpperCase()) ?? 'F2L';
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  const progressOf = useCaseProgress();
  const cases = useMemo(
    () =>
      searchFromSet(set, typed).filter(
        ({ id }) => status === 'all' || progressOf(id).status === status,
      ),
    [progressOf, set, status, typed],
  );
  const groups = useMemo(() => groupByShape(cases), [cases]);
  const elsewhere = groups.some((group) => group.set !== set);
  const caseIds = cases.map(({ id }) => id);
  const drillAll = (): void =>
    openDrill(navigation, { caseIds, title: elsewhere ? 'Chosen cases' : set });
  const showAll = (): void => {
    setTyped('');
    setStatus('all');
  };

  const filters = (
    <Column gap="sm">
      <TwoPanes
        first={
          <TextField
            label="Search"
            placeholder="Number, letter or name"
            value={typed}
            onChangeText={setTyped}
            maxLength={SEARCH_MAX_CHARS}
            autoCapitalize="none"
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
          />
        }
        second={
          <Column style={styles.status}>
            <Selector label="Status" choices={STATUS_FILTERS} value={status} onChange={setStatus} />
          </Column>
        }
      />
      <Inline spread wrap>
        <AppText testID="case-count" role="status" aria-live="polite" variant="label" tone="muted">
          {formatCount(cases.length, 'case')}
          {elsewhere && ` outside ${set}`}
        </AppText>
        {groups.length > 1 && (
          <Inline wrap style={styles.actions}>
            {caseIds.some((id) => progressOf(id).status !== 'known') && (
              <Button kind="quiet" label="Mark all known" onPress={() => markKnown(caseIds)} />
            )}
            <Button label={`Drill all ${cases.length}`} onPress={drillAll} />
          </Inline>
        )}
      </Inline>
    </Column>
  );
  return (
    <Page title="CFOP library" scroll={false}>
      <Selector
        label="Set"
        choices={SET_CHOICES}
        value={set}
        onChange={(chosen) => navigation.setParams({ set: chosen })}
      />
      <FlatList
        key={set}
        testID="case-list"
        data={groups}
        keyExtractor={(group) => group.set + group.name}
        renderItem={({ item }) => <CaseGroup title={item.name} cases={item.cases} />}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={MOUNTED_SCREENS}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={filters}
        ListEmptyComponent={
          <EmptyNotice
            title={typed.trim() === '' ? `No ${set} cases are ${status}` : 'No case matches'}
            detail={
              typed.trim() === ''
                ? 'A case’s status changes as you drill it.'
                : 'Try a number such as 27, a letter such as Ua, or a name such as Sune.'
            }
            action={{ label: `Show all ${set}`, onPress: showAll }}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { flexShrink: 1 },
  status: { flexGrow: 1, justifyContent: 'flex-end' },
  // Out to the page's edges, so that the scroll bar doesn't lie over the chips.
  list: { marginHorizontal: -SPACE.lg, marginBottom: -SPACE.md },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
