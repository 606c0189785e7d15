/** The number of asset files of each runtime. scripts/buildWebViews.ts defines it. */
declare const CHUNK_COUNT_BY_LANGUAGE: Record<string, number>;

declare module '*.py' {
  const source: string;
  export default source;
}

declare module '*.css';
