import type {
  CataloguePack,
  Course,
  CoursePack,
  EstimateTask,
  GapTask,
  Lesson,
  MatchTask,
  SortTask,
  Step,
  Subject,
  TapTask,
  Task,
  TimelineTask,
} from '../content';

const TASK_TEXT = {
  hint: 'Compare them two at a time.',
  explanation: 'The definition decides it.',
};
const ICONS = { magnet: { body: '<circle cx="16" cy="16" r="12"/>', width: 32, height: 32 } };

export function buildTapTask(overrides: Partial<TapTask> = {}): TapTask {
  return {
    ...TASK_TEXT,
    type: 'tap',
    prompt: 'Which planet is the largest?',
    options: ['Jupiter', 'Saturn', 'Mars'],
    answer: 'Jupiter',
    optionFeedback: {
      Saturn: 'Its rings only make it look wider.',
      Mars: 'It is smaller than Earth.',
    },
    ...overrides,
  };
}

export function buildSortTask(overrides: Partial<SortTask> = {}): SortTask {
  const answer = overrides.answer ?? ['Snail', 'Horse', 'Falcon'];
  return {
    ...TASK_TEXT,
    type: 'sort',
    prompt: 'Order these, slowest first',
    options: answer,
    answer,
    ...overrides,
  };
}

export function buildMatchTask(overrides: Partial<MatchTask> = {}): MatchTask {
  const answer = overrides.answer ?? [
    ['Peru', 'Lima'],
    ['Kenya', 'Nairobi'],
    ['Japan', 'Tokyo'],
  ];
  return {
    ...TASK_TEXT,
    type: 'match',
    prompt: 'Match each country to its capital',
    options: answer.map(([, option]) => option),
    answer,
    ...overrides,
  };
}

export function buildEstimateTask(overrides: Partial<EstimateTask> = {}): EstimateTask {
  return {
    ...TASK_TEXT,
    type: 'estimate',
    prompt: 'How long is a football pitch?',
    options: [],
    answer: 100,
    unit: 'm',
    ...overrides,
  };
}

export function buildTimelineTask(overrides: Partial<TimelineTask> = {}): TimelineTask {
  const dates = overrides.dates ?? {
    Papyrus: 'about 2600 BCE',
    Paper: '105 CE',
    Newspapers: '1605',
  };
  const answer = Object.keys(dates);
  return {
    ...TASK_TEXT,
    type: 'timeline',
    prompt: 'Put these in order, earliest first',
    options: answer,
    answer,
    dates,
    ...overrides,
  };
}

export function buildGapTask(overrides: Partial<GapTask> = {}): GapTask {
  return {
    ...TASK_TEXT,
    type: 'gap',
    prompt: 'Leaves are green because of ___.',
    options: [],
    answer: 'chlorophyll',
    ...overrides,
  };
}

export function buildTextStep(overrides: Partial<Step> = {}): Step {
  return { id: 'introduction', kind: 'text', body: 'Two balls leave a table.', ...overrides };
}

export function buildTaskStep(task: Task, overrides: Partial<Step> = {}): Step {
  return { id: `${task.type}-task`, kind: 'task', body: '', task, ...overrides };
}

/** Without `steps`, the lesson consists of `taskCount` tap tasks prompted "Question 1" and so on. */
export function buildLesson({
  taskCount = 4,
  ...overrides
}: Partial<Lesson> & { taskCount?: number } = {}): Lesson {
  return {
    id: 'free-fall',
    courseId: 'motion',
    title: 'Free fall',
    takeaway: 'Without air, everything falls together.',
    keywords: ['gravity'],
    featherReward: 10,
    steps: Array.from({ length: taskCount }, (_, index) =>
      buildTaskStep(buildTapTask({ prompt: `Question ${index + 1}` }), { id: `task-${index + 1}` }),
    ),
    ...overrides,
  };
}

export function buildSubject(overrides: Partial<Subject> = {}): Subject {
  return { id: 'physics', name: 'Physics', icon: 'magnet', order: 1, tint: 'indigo', ...overrides };
}

export function buildCourse(overrides: Partial<Course> = {}): Course {
  const lessonIds = overrides.lessonIds ?? ['speed', 'acceleration', 'free-fall'];
  return {
    id: 'motion',
    subjectId: 'physics',
    title: 'Motion and forces',
    level: 1,
    goal: 'Predict how things move.',
    icon: 'magnet',
    lessonIds,
    lessonTitles: lessonIds.map((_, index) => `Lesson ${index + 1}`),
    lessonMinutes: lessonIds.map(() => 4),
    ...overrides,
  };
}

export function buildCataloguePack(overrides: Partial<CataloguePack> = {}): CataloguePack {
  return { subjects: [buildSubject()], courses: [buildCourse()], icons: ICONS, ...overrides };
}

export function buildCoursePack(overrides: Partial<CoursePack> = {}): CoursePack {
  return { lessons: [buildLesson()], media: {}, glyphs: {}, icons: ICONS, ...overrides };
}
