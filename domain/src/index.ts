export { gradeAnswer } from './grading';
