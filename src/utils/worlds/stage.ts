/** A scene's drawing area, in points. */
export interface Stage {
  width: number;
  height: number;
  /** The height that the status bar and the header cover. */
  topInset: number;
}

/** In points from the stage's top left corner. */
export interface StagePoint {
  x: number;
  y: number;
}
