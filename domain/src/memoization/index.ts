export { memoizeByText } from './memoizeByText';
