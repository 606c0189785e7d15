export * from './lessonIndex';
export * from './searchLessons';
export * from './splitSearchWords';
