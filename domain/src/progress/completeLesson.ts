import { awardCourseBadge, type BadgeId, listBadges } from './badges';
import { getCourseProgress, getLessonProgress } from './courseProgress';
import { isLessonPassed, type LessonProgress, PASS_MARK, recordLessonScore } from './lessonScore';
import { getLevel } from './level';
import type { Progress } from './progressSchema';
import { recordActivity } from './recordActivity';
import { addReward, getTotals } from './stats';
import { getStreak, type Streak } from './streak';
import { type Course, type Lesson, listTaskSteps } from '../content';

const XP_PER_COURSE_LEVEL = 10;

interface LessonAttempt {
  lesson: Lesson;
  course: Course;
  /** The number of tasks whose first checked answer was correct. */
  correctCount: number;
  now: Date;
}

export interface LessonResult {
  progress: Progress;
  /** Whether this attempt reached the pass mark. */
  isPassed: boolean;
  score: number;
  lessonProgress: LessonProgress;
  feathersEarned: number;
  xpEarned: number;
  previousLevel: number;
  level: number;
  streak: Streak;
  newBadges: BadgeId[];
  isCourseComplete: boolean;
}

function calculateScore(lesson: Lesson, correctCount: number): number {
  const taskCount = listTaskSteps(lesson).length;
  if (!Number.isInteger(correctCount) || correctCount < 0 || correctCount > taskCount) {
    throw new RangeError(
      `correctCount ${correctCount} is not an integer from 0 to ${taskCount} for lessonId "${lesson.id}"`,
    );
  }
  return taskCount === 0 ? 1 : correctCount / taskCount;
}

/** Every finished attempt counts as activity. Only the first pass earns feathers and XP. */
export function completeLesson(
  previousProgress: Progress,
  { lesson, course, correctCount, now }: LessonAttempt,
): LessonResult {
  const score = calculateScore(lesson, correctCount);
  const isPassed = score >= PASS_MARK;
  const isFirstPass = isPassed && !isLessonPassed(previousProgress, lesson.id);
  const reward = { xp: XP_PER_COURSE_LEVEL * course.level, feathers: lesson.featherReward };

  let progress = recordLessonScore(previousProgress, lesson.id, score, now);
  if (isFirstPass) progress = addReward(progress, reward, now);
  progress = recordActivity(progress, now);
  progress = awardCourseBadge(progress, [course], now);

  return {
    progress,
    isPassed,
    score,
    lessonProgress: getLessonProgress(progress, course, lesson.id),
    feathersEarned: isFirstPass ? reward.feathers : 0,
    xpEarned: isFirstPass ? reward.xp : 0,
    previousLevel: getLevel(getTotals(previousProgress).xp),
    level: getLevel(getTotals(progress).xp),
    streak: getStreak(progress, now),
    newBadges: listBadges(progress).filter((badgeId) => !(badgeId in previousProgress.badge)),
    isCourseComplete: getCourseProgress(progress, course).isComplete,
  };
}
