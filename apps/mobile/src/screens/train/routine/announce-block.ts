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
    const replaced = date !== opened?.date || blocks[index]?.type !== opened.blocks[index].type;
    if (!replaced && day.done[index] < blocks[index].target) return;
    stop();
    stopWatching = () => {};
    if (replaced) return;
    showToast(`${title} done`, { label: 'Routine', onPress: () => openTab(navigation, 'Train') });
  }
}
