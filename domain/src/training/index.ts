export * from './chooseNextTask';
export * from './doneLessons';
export * from './generateTask';
export * from './renderText';
export * from './templateSchema';
export * from './trainingSession';
export * from './TrainingTemplateError';
