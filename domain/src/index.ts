export { gradeAnswer } from './grading';
export { containsAnswer } from './hints';
export { createLessonIndex, searchLessons } from './search';
export { generateTask } from './training';
