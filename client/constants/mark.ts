/** The side of the mark's square viewBox. */
export const MARK_SIZE = 96;

export interface MarkPath {
  d: string;
  color: 'action' | 'partner' | 'text' | 'card';
  /** With a width the path is stroked, with round caps and joins. Without one it is filled. */
  strokeWidth?: number;
}

/** A twin-bell alarm clock with a bell for each person. The app and its icons both draw this. */
export const MARK_PATHS: readonly MarkPath[] = [
  // The bells
  {
    d: 'M16.08 34.62A3.75 3.75 0 0 1 10.26 32.31A19.5 19.5 0 0 1 39.58 11.77A3.75 3.75 0 0 1 39.77 18.04Z',
    color: 'action',
  },
  {
    d: 'M56.23 18.04A3.75 3.75 0 0 1 56.42 11.77A19.5 19.5 0 0 1 85.74 32.31A3.75 3.75 0 0 1 79.92 34.62Z',
    color: 'partner',
  },
  // The face. Its hands are cut out by winding the other way, and double as a tick.
  {
    d:
      'M17 55A31 31 0 0 1 79 55A31 31 0 0 1 17 55Z' +
      'M35.98 48.64L45.17 57.83A4 4 0 0 0 50.83 57.83L64.62 44.04A4 4 0 0 0 58.96 38.38L48 49.34L41.64 42.98A4 4 0 0 0 35.98 48.64Z',
    color: 'text',
  },
  // The feet
  { d: 'M29.53 78.64L24.6 84.94M66.47 78.64L71.4 84.94', color: 'text', strokeWidth: 9 },
];
