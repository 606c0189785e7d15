export * from './colors';
export * from './fonts';
export * from './hubColors';
export * from './shadows';
export * from './spacing';
export * from './trailColors';
export * from './typography';
export * from './worldColors';
