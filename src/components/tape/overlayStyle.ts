import { corner } from '../../theme/tokens';

/** A surface over the camera, dark enough for quiet text against a white wall. */
export const OVERLAY_STYLE = {
  borderRadius: corner.lg,
  backgroundColor: 'rgba(0, 0, 0, 0.88)',
};
