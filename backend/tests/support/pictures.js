import sharp from 'sharp';

const NOISE = { type: 'gaussian', mean: 128, sigma: 80 };

/** A plain JPEG. Different colours tell photos apart, and `noise` makes the file large. */
export const picture = ({ width = 64, height = 48, colour = '#3a7', noise = false } = {}) =>
  sharp({ create: { width, height, channels: 3, background: colour, ...(noise && { noise: NOISE }) } })
    .jpeg()
    .toBuffer();
