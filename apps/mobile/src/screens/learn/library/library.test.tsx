import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { startApp } from '../../../../jest/start-app';
import { caseProgressIndex, setCaseStatus } from '../../../store/case-progress';
import { records } from '../../../store/records';

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const hidden = { includeHiddenElements: true };

describe('the library', () => {
  it('counts each set, paints diagrams, searches, filters and opens a case', async () => {
    await startApp({ path: 'library?set=OLL' });
    expect(await screen.findByTestId('case-count')).toHaveTextContent('57 cases');
    const [picture] = await screen.findAllByTestId('painting', hidden);
    expect(picture.props.source.uri).toMatch(/^data:image\/png;base64,iVBOR/);

    press('radio', 'PLL');
    expect(screen.getByTestId('case-count')).toHaveTextContent('21 cases');
    press('radio', 'Known');
    expect(screen.getByText('No PLL cases are known')).toBeOnTheScreen();
    await act(() => setCaseStatus('PLL-T', 'known'));
    expect(await screen.findByTestId('case-row')).toHaveTextContent(/^T perm\s*Known/);

    press('radio', 'All');
    fireEvent.changeText(screen.getByLabelText('Search'), 'antisune');
    expect(screen.getByTestId('case-count')).toHaveTextContent('1 case outside PLL');
    fireEvent.press(screen.getByTestId('case-row'));
    expect(await screen.findByRole('heading', { name: 'OLL 26' })).toBeOnTheScreen();
  });
});

describe('Case Detail', () => {
  it('refuses a wrong algorithm, asks before losing it, and keeps a right one', async () => {
    await startApp({ path: 'case/OLL-26' });
    fireEvent.press(await screen.findByRole('button', { name: 'Use my own algorithm' }));
    fireEvent.changeText(screen.getByLabelText('Your moves'), 'RUR’URU2R’');
    press('button', 'Check and save');
    expect(await screen.findByText('That solves OLL 27, not OLL 26.')).toBeOnTheScreen();
    press('button', 'Close');
    press('button', 'Keep editing');

    fireEvent.changeText(screen.getByLabelText('Your moves'), "R' U' R U' R' U2 R");
    press('button', 'Check and save');
    await screen.findByText('Drills and the cube below use yours.');
    expect(caseProgressIndex.progressOf('OLL-26').userAlg).toBe("U' (R' U' R U' R' U2 R)");
    expect(within(screen.getByTestId('move-list')).getByText('Back Sune')).toBeOnTheScreen();

    press('button', 'Remove');
    await screen.findByRole('button', { name: 'Use my own algorithm' });
    fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
    await screen.findByText('Drills and the cube below use yours.');
    await waitFor(() => records.flushed());
  });

  it('shows the drill history, whose best time ignores a miss', async () => {
    const attempt = (at, correct, timeMs) => ({
      type: 'drillAttempt',
      unsent: true,
      record: {
        id: `a${at}`,
        caseId: 'PLL-T',
        correct,
        timeMs,
        at,
        day: '2020-01-01',
        updatedAt: at,
        deleted: false,
      },
    });
    const rows = [attempt(1, true, 3009), attempt(2, false, 500), attempt(3, true, 2000)];
    await startApp({ path: 'case/PLL-T', rows });
    expect(await screen.findByTestId('drill-right')).toHaveTextContent('Right2 of 3');
    expect(screen.getByTestId('drill-best')).toHaveTextContent('Best2.00');
    expect(screen.getByTestId('drill-lately')).toHaveTextContent('Lately2.50');
    expect(screen.getByTestId('drill-due')).toHaveTextContent('DueToday');
    expect(screen.getAllByTestId('drill-attempt')).toHaveLength(3);
  });

  it('leads on from a case that does not exist', async () => {
    await startApp({ path: 'case/OLL-58' });
    fireEvent.press(await screen.findByRole('button', { name: 'Open the library' }));
    expect(await screen.findByTestId('case-count')).toHaveTextContent('41 cases');
  });
});

describe('a rung', () => {
  it('is done once its lesson is finished', async () => {
    await startApp({ path: 'rung/look-ahead' });
    fireEvent.press(await screen.findByRole('button', { name: 'Open lesson' }));
    await screen.findByRole('heading', { name: 'The pauses are the slow part' });
    while (!screen.queryByRole('button', { name: 'Finish' })) {
      await act(async () => press('button', /^(Next|Skip)$/));
    }
    press('button', 'Finish');
    await waitFor(() => expect(screen.getByTestId('rung-lesson')).toHaveTextContent(/Done/));
  });

  it('gives a long lesson in parts, each with a place to stop', async () => {
    await startApp({ path: 'rung/f2l' });
    fireEvent.press(await screen.findByRole('button', { name: /^Part 3: The harder cases/ }));
    for (let page = 1; page <= 5; page++) {
      await screen.findByText(`Part 3 · ${page} of 5`);
      await act(async () => press('button', /^(Next|Skip)$/));
    }
    expect(screen.getByText('Part 3 of 5 done')).toBeOnTheScreen();
    await waitFor(() => expect(records.get('lessonProgress', 'rung-f2l-sitting')).toBeDefined());
    press('button', 'Stop for now');
    expect(await screen.findByRole('button', { name: /^Part 4/ })).toHaveTextContent(/Next/);
    press('button', 'Open lesson');
    expect(await screen.findByText('Part 4 · 1 of 10')).toBeOnTheScreen();
  });

  it('counts its known cases, and marks a group known with Undo', async () => {
    await startApp({ path: 'rung/two-look-oll' });
    await screen.findByRole('button', { name: 'Learn 3 cases' });
    await act(async () => press('button', 'Mark known: Second look: corners'));
    await waitFor(() =>
      expect(screen.getByTestId('rung-progress')).toHaveTextContent(/^7 of 10 cases known/),
    );
    fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
    await waitFor(() => expect(screen.getByTestId('rung-progress')).toHaveTextContent(/^0 of 10/));
  });

  it('leads on from one that does not exist', async () => {
    await startApp({ path: 'rung/nothing/lesson' });
    expect(await screen.findByRole('button', { name: 'Open Learn' })).toBeOnTheScreen();
  });
});
