import { caseTitle, casesWithIds, type AlgCase } from '@cube-timer/core/cases';
import type { CfopPage } from '@cube-timer/core/coach/cfop';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../flows/app-navigation';
import type { Repertoire } from '../../../flows/cfop-solver';
import { useCaseProgress } from '../../../store/case-progress';
import { CaseDiagram } from '../../../ui/cases/CaseDiagram';
import { StatusChip } from '../../../ui/cases/StatusChip';
import { LinkRow } from '../../../ui/rows';

const DIAGRAM_SIZE = 48;

interface CaseRowProps {
  algCase: AlgCase;
  label: string;
  help: string;
  byEdges?: boolean;
}

function CaseRow({ algCase, label, help, byEdges }: CaseRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { status } = useCaseProgress()(algCase.id);
  return (
    <LinkRow
      label={label}
      help={help}
      leading={<CaseDiagram decorative algCase={algCase} byEdges={byEdges} size={DIAGRAM_SIZE} />}
      trailing={<StatusChip status={status} />}
      onPress={() => navigation.navigate('CaseDetail', { caseId: algCase.id })}
    />
  );
}

/** The cases that would have saved a second look on these pages. */
export function OneLookOffers({ pages }: { pages: readonly CfopPage[] }): ReactElement[] {
  return casesWithIds(pages.flatMap(({ oneLookId }) => oneLookId ?? [])).map((algCase) => (
    <CaseRow
      key={algCase.id}
      algCase={algCase}
      label={`Learn ${caseTitle(algCase)}`}
      help={`It does this ${algCase.set} in one look.`}
    />
  ));
}

export function CaseLinks({
  page,
  ownAlgorithms,
}: Pick<Repertoire, 'ownAlgorithms'> & { page: CfopPage }): ReactElement {
  const helpFor = ({ id, set }: AlgCase): string => {
    if (ownAlgorithms[id]) return 'You have your own algorithm for it.';
    if (page.oneLookId) return 'The first look borrows its algorithm.';
    return set === 'F2L' ? 'The library shows it at the front right.' : 'See it in the library.';
  };
  return (
    <>
      {casesWithIds(page.caseId ? [page.caseId] : []).map((algCase) => (
        <CaseRow
          key={algCase.id}
          algCase={algCase}
          label={caseTitle(algCase)}
          help={helpFor(algCase)}
          byEdges={page.byEdges}
        />
      ))}
      <OneLookOffers pages={[page]} />
    </>
  );
}
