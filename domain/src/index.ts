export { gradeAnswer } from './grading';
export { containsAnswer } from './hints';
