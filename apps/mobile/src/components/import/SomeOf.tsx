import { formatWhole } from '@cube-timer/core/results';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../ui/Button';

const PAGE = 30;

/** A list inside a sheet, drawn a page at a time, since a file can hold thousands of sessions. */
export function SomeOf<Item>({
  items,
  children: draw,
}: {
  items: readonly Item[];
  children: (item: Item, index: number) => ReactNode;
}): ReactElement {
  const [shown, setShown] = useState(PAGE);
  const more = Math.min(PAGE, items.length - shown);
  return (
    <>
      {items.slice(0, shown).map(draw)}
      {more > 0 && (
        <Button label={`Show ${formatWhole(more)} more`} onPress={() => setShown(shown + PAGE)} />
      )}
    </>
  );
}
