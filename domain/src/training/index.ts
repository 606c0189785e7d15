export * from './chooseNextTask';
export * from './doneLessons';
export * from './generateTask';
export * from './renderText';
export * from './TemplateError';
export * from './templateSchema';
export * from './trainingSession';
