const { generatePng } = require('../../test/support/generateImage');

const JPEG_START_MARKER_LENGTH = 2;
/** A JPEG APP1 segment whose only EXIF tag is Orientation 6: rotate 90° clockwise to display. */
const EXIF_ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

function createPngFile(imageOptions) {
  return { name: 'photo.png', mimeType: 'image/png', buffer: generatePng(imageOptions) };
}

/** Returns a JPEG stored as a white left and a black right half, which displays white on top. */
async function createRotatedJpegFile(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 128, height: 64 });
    const context = canvas.getContext('2d', { alpha: false });
    context.fillStyle = '#FFFFFF';
    context.fillRect(0, 0, 64, 64);
    return canvas.toDataURL('image/jpeg', 1);
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([
    jpeg.subarray(0, JPEG_START_MARKER_LENGTH),
    EXIF_ROTATION_SEGMENT,
    jpeg.subarray(JPEG_START_MARKER_LENGTH),
  ]);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

function getPhoto(page) {
  return page.getByRole('img', { name: 'Photo', exact: true });
}

/** Taps the shown photo. `x` and `y` are fractions of its width and height. */
async function tapPhoto(page, x, y) {
  const { width, height } = await getPhoto(page).boundingBox();
  await getPhoto(page).tap({ position: { x: x * width, y: y * height } });
}

module.exports = { createPngFile, createRotatedJpegFile, getPhoto, tapPhoto };
