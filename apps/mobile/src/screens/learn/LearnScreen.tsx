import { algCases } from '@cube-timer/core/cases';
import { ladderRungs, rungProgress } from '@cube-timer/core/lessons/ladder';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { PlacementPrompt } from '../../components/train/PlacementPrompt';
import { nowItem, usePath } from '../../flows/path';
import { preloadCube } from '../../flows/preload-cube';
import { TwoPanes, useIsTablet } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { MemoryLinks } from './alone/MemoryLinks';
import { ContinueCard } from './home/ContinueCard';
import { courseItems, type CourseItem } from '../../flows/course';
import { CourseRows } from './home/CourseRows';
import { CubeHelp } from './home/CubeHelp';
import { FoldingSection } from './home/FoldingSection';
import { GetFasterSection } from './ladder/GetFasterSection';
import { LibrarySection } from './library/LibrarySection';

/** The whole teaching path. For someone who has never solved, this is Beginner Home. */
export function LearnScreen(): ReactElement {
  useEffect(() => preloadCube(), []);
  const path = usePath();
  const { basics, steps } = courseItems();
  const action = nowItem(path);
  const completed = path.position.completedLessonIds;
  const progressOf = (items: readonly CourseItem[]): { done: number; total: number } => ({
    done: items.filter(({ lessonId }) => completed.has(lessonId)).length,
    total: items.length,
  });
  const fast = action.section === 'faster';
  const helpComesLast = !useIsTablet() && fast;
  return (
    <Page title="Learn">
      <TwoPanes
        first={
          <>
            <ContinueCard action={action} />
            <PlacementPrompt path={path} />
            {!helpComesLast && <CubeHelp />}
          </>
        }
        second={
          <View>
            <FoldingSection
              title="First solve in 7 steps"
              current={action.section === 'steps'}
              {...progressOf(steps)}
            >
              <CourseRows items={steps} currentId={action.lessonId} />
              <MemoryLinks />
            </FoldingSection>
            <FoldingSection
              title="Cube Basics"
              current={!fast && progressOf(steps).done === 0}
              {...progressOf(basics)}
            >
              <CourseRows items={basics} currentId={action.lessonId} />
            </FoldingSection>
            <FoldingSection
              title="Get faster"
              current={fast}
              done={ladderRungs.filter((rung) => rungProgress(rung, path.position).finished).length}
              total={ladderRungs.length}
            >
              <GetFasterSection path={path} />
            </FoldingSection>
            <FoldingSection title="CFOP library" current total={algCases.length}>
              <LibrarySection />
            </FoldingSection>
          </View>
        }
      />
      {helpComesLast && <CubeHelp />}
    </Page>
  );
}
