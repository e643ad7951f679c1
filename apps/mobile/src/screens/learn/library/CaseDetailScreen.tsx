import {
  algorithmFor,
  caseNickname,
  caseTitle,
  findCase,
  type AlgCase,
} from '@cube-timer/core/cases';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import { reportingFailure } from '../../../flows/report-failure';
import { setCaseStatus, useCaseProgress } from '../../../store/case-progress';
import type { ScreenProps } from '../../../types/routes';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { CaseDiagram } from '../../../ui/cases/CaseDiagram';
import { STATUS_CHOICES } from '../../../ui/cases/StatusChip';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Column, Inline, TwoPanes, useIsTablet } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { RowGroup } from '../../../ui/rows';
import { Selector } from '../../../ui/Selector';
import { CaseAlgorithms } from './CaseAlgorithms';
import { CaseHistory } from './CaseHistory';
import { CaseViewer } from './CaseViewer';
import { FirstLookNote } from './FirstLookNote';
import { openDrill } from '../../../flows/train/open';

const DIAGRAM_SIZES = { phone: 128, tablet: 160 };
/** The least room for the words beside the diagram, before they drop below it. */
const WORDS_MIN_WIDTH = 150;

function CaseDetail({ algCase }: { algCase: AlgCase }): ReactElement {
  const navigation = useAppNavigation();
  const progress = useCaseProgress()(algCase.id);
  const size = DIAGRAM_SIZES[useIsTablet() ? 'tablet' : 'phone'];
  const flexBasis = WORDS_MIN_WIDTH * useWindowDimensions().fontScale;
  const title = caseTitle(algCase);
  const algorithm = algorithmFor(algCase, progress.userAlg);
  return (
    <Page
      title={title}
      footer={
        <Button
          kind="primary"
          label="Drill this case"
          onPress={() => openDrill(navigation, { caseIds: [algCase.id], title })}
        />
      }
    >
      <TwoPanes
        first={
          <>
            <Inline gap="lg" wrap>
              <CaseDiagram algCase={algCase} size={size} />
              <Column gap="xs" style={[styles.words, { flexBasis }]}>
                <AppText variant="label" tone="muted">
                  {[caseNickname(algCase), algCase.group].filter(Boolean).join(' · ')}
                </AppText>
                <AppText>{algCase.recognition}</AppText>
              </Column>
            </Inline>
            <FirstLookNote algCase={algCase} />
            <Selector
              label="Status"
              choices={STATUS_CHOICES}
              value={progress.status}
              onChange={(status) => void reportingFailure(setCaseStatus(algCase.id, status))}
            />
          </>
        }
        second={<CaseAlgorithms algCase={algCase} userAlg={progress.userAlg} />}
      />
      <RowGroup label="Watch it">
        <CaseViewer algCase={algCase} algorithm={algorithm} />
      </RowGroup>
      <RowGroup label="Drill history">
        <CaseHistory progress={progress} />
      </RowGroup>
    </Page>
  );
}

export function CaseDetailScreen({ route, navigation }: ScreenProps<'CaseDetail'>): ReactElement {
  const algCase = findCase(route.params.caseId);
  if (algCase) return <CaseDetail key={algCase.id} algCase={algCase} />;
  return (
    <Page title="Case">
      <EmptyNotice
        title="There is no such case"
        action={{ label: 'Open the library', onPress: () => navigation.replace('Library') }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1 },
});
