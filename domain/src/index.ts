export { gradeAnswer } from './grading';
export { containsAnswer } from './hints';
export { createLessonIndex, searchLessons } from './search';
export { calculateBodyPosition } from './sky';
export { generateTask } from './training';
