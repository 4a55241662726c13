export const CROP_ICON_VIEW_BOX = '0 0 32 32';

/** The reflection about the vertical centre line of the view box, then the identity. */
export const MIRROR_TRANSFORMS = ['translate(32 0) scale(-1 1)', 'scale(1)'];
