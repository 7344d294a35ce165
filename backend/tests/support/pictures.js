import sharp from 'sharp';

/** A plain JPEG. Different colours tell photos apart. */
export const picture = ({ width = 64, height = 48, colour = '#3a7' } = {}) =>
  sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
