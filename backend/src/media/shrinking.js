let library;
export async function openPicture(bytes) {
  library ??= import('sharp').then(({ default: sharp }) => {
    sharp.cache(false);
    return sharp;
  });
  return (await library)(bytes, { failOn: 'error', limitInputPixels: false });
}

/** An upright JPEG of at most `edge` px, with no location or camera data. */
export const shrink = async (bytes, edge, quality = 85) =>
  (await openPicture(bytes))
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality })
    .toBuffer();
