/** The mean colour of one camera frame. Each channel is 0–255. */
export interface PulseFrame {
  timestampMs: number;
  red: number;
  green: number;
  blue: number;
}
