declare module 'magvar' {
  /** The magnetic declination in degrees, positive to the east. */
  export function magvar(latitude: number, longitude: number): number;
}
