import type { Lesson } from './lesson';

/** A run of pages that is read in one sitting. */
export interface LessonPart {
  number: number;
  title: string;
  /** The index of its first page. */
  start: number;
  length: number;
}

/** A lesson that names no parts is one part. */
export function partsOf({ title, pages }: Lesson): LessonPart[] {
  const starts = pages.flatMap(({ part }, index) => (index === 0 || part ? index : []));
  return starts.map((start, index) => ({
    number: index + 1,
    title: pages[start].part ?? title,
    start,
    length: (starts.at(index + 1) ?? pages.length) - start,
  }));
}

export function partAt(parts: readonly LessonPart[], pageIndex: number): LessonPart {
  return parts.filter(({ start }) => start <= pageIndex).reverse()[0];
}
