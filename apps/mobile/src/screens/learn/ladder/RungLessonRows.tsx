import { partAt, partsOf, startingStickers, type LessonPart } from '@cube-timer/core/lessons';
import type { Rung } from '@cube-timer/core/lessons/ladder';
import { rungLesson } from '@cube-timer/core/lessons/ladder/rung-lessons.ts';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { reportingFailure } from '../../../flows/report-failure';
import { lessonPlaces, setLessonPlace } from '../../../store/lesson-place';
import { Chip } from '../../../ui/Chip';
import { CubePicture } from '../../../ui/cube/CubePicture';
import { LinkRow } from '../../../ui/rows';

const PICTURE_SIZE = { whole: 76, part: 48 };

interface RungLessonRowsProps {
  rung: Rung;
  done: boolean;
  onOpen: () => void;
}

/** A row for the rung's lesson, or one for each part of a long lesson. */
export function RungLessonRows({ rung, done, onOpen }: RungLessonRowsProps): ReactElement {
  const lesson = useMemo(() => rungLesson(rung, Math.random), [rung]);
  const place = Math.min(lessonPlaces.useValue()[lesson.id] ?? 0, lesson.pages.length - 1);
  const parts = partsOf(lesson);
  const isWhole = parts.length === 1;
  const current = partAt(parts, place);
  const open = async (part: LessonPart): Promise<void> => {
    if (part === current || (await reportingFailure(setLessonPlace(lesson.id, part.start))))
      onOpen();
  };
  const row = (part: LessonPart): ReactElement => {
    const { number, start, length } = part;
    const shown = part === current ? place : start;
    const { title, cube } = lesson.pages[shown];
    const isNext = !isWhole && part === current;
    return (
      <LinkRow
        key={number}
        testID="rung-lesson"
        label={isWhole ? `Lesson: ${title}` : `Part ${number}: ${part.title}`}
        help={shown > start ? `Page ${shown - start + 1} of ${length}` : `${length} short pages`}
        leading={
          <View aria-hidden>
            <CubePicture
              stickers={startingStickers(cube)}
              view={cube.view}
              size={isWhole ? PICTURE_SIZE.whole : PICTURE_SIZE.part}
            />
          </View>
        }
        trailing={done ? <Chip label="Done" tone="success" /> : isNext && <Chip label="Next" />}
        onPress={() => void open(part)}
      />
    );
  };
  return <View>{parts.map(row)}</View>;
}
