import { openTab } from '../../../flows/app-navigation';
import { betweenSolves } from '../../../flows/between-solves';
import { records } from '../../../store/records';
import type { AppNavigation } from '../../../types/routes';
import { showToast } from '../../../ui/toasts';
import { readToday } from '../../../flows/train/routine';

let stopWatching = (): void => {};

/** The Timer knows nothing of the routine, so a toast says when this block's solves are made. */
export function announceWhenDone(navigation: AppNavigation, index: number, title: string): void {
  stopWatching();
  const opened = readToday()?.plan;
  const stop = records.on('changed', (changes) => {
    if (changes.some(({ type }) => type === 'solve')) void betweenSolves().then(check);
  });
  stopWatching = stop;

  function check(): void {
    const day = stopWatching === stop ? readToday() : null;
    if (!day) return;
    const { date, blocks } = day.plan;
    // The routine may have been planned again since, and the block moved or dropped.
    const place =
      date === opened?.date
        ? blocks.map(({ type }) => type).lastIndexOf(opened.blocks[index].type)
        : -1;
    if (place >= 0 && day.done[place] < blocks[place].target) return;
    stop();
    stopWatching = () => {};
    if (place < 0) return;
    showToast(`${title} done`, { label: 'Routine', onPress: () => openTab(navigation, 'Train') });
  }
}
