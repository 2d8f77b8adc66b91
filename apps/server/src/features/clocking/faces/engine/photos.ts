/** A small file can claim a huge canvas. */
const MAX_PIXELS = 25_000_000;
const LONG_SIDE = 640;
const FORMATS = ['jpeg', 'png', 'webp'];

/** An upload as it is stored and checked: upright, small, sRGB and with no EXIF. Null if it is not a photo. */
export async function cleanPhoto(upload: Uint8Array): Promise<Buffer | null> {
  // Loaded on first use, which keeps a server without selfies small.
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(upload, {
      limitInputPixels: MAX_PIXELS,
      autoOrient: true,
      failOn: 'error',
    });
    if (!FORMATS.includes((await image.metadata()).format)) return null;
    return await image
      .resize(LONG_SIDE, LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('srgb')
      .jpeg({ quality: 90 })
      .timeout({ seconds: 5 })
      .toBuffer();
  } catch {
    return null;
  }
}
