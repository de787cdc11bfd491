export interface KeepAwake {
  /** Keeps the screen on until the function that it returns is called. */
  hold(): () => void;
}
