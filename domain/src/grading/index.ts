export * from './gapTask';
export * from './getCorrectInput';
export * from './grade';
export * from './gradeAnswer';
export * from './gradeItems';
export * from './parseNumber';
export * from './shuffleOptions';
export * from './tolerance';
