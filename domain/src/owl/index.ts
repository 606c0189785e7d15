export * from './answerQuestion';
export * from './buildPrompt';
export * from './filterReply';
export * from './languageModel';
export * from './lessonLibrary';
export * from './owlFocus';
