import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../flows/app-navigation';
import { useCompletedLessons } from '../../../store/lesson-progress';
import { Chip } from '../../../ui/Chip';
import { CubePicture } from '../../../ui/cube/CubePicture';
import { LinkRow } from '../../../ui/rows';
import type { CourseItem } from '../../../flows/course';

const ROW_PICTURE_SIZE = 44;

interface CourseRowsProps {
  items: readonly CourseItem[];
  currentId: string | undefined;
}

export function CourseRows({ items, currentId }: CourseRowsProps): ReactElement {
  const navigation = useAppNavigation();
  const completed = useCompletedLessons();
  return (
    <>
      {items.map(({ lessonId, title, detail, stickers, view, open }, index) => (
        <LinkRow
          key={lessonId}
          label={`${index + 1}. ${title}`}
          help={detail}
          leading={
            <CubePicture stickers={stickers} view={view} size={ROW_PICTURE_SIZE} label={null} />
          }
          trailing={
            lessonId === currentId ? (
              <Chip label="Now" inverted />
            ) : (
              completed.has(lessonId) && <Chip label="Done" tone="success" />
            )
          }
          onPress={() => open(navigation)}
        />
      ))}
    </>
  );
}
