export interface RestSound {
  /** A short chime over whatever the lifter is listening to. */
  play(): void;
}
