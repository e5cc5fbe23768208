/** How the kicker sits in the camera's picture. Left and right are the picture's. */
export type Framing =
  | 'nobody'
  | 'whole_body'
  | 'head_cut_off'
  | 'feet_cut_off'
  | 'too_close'
  | 'too_far'
  | 'off_left'
  | 'off_right';
