const { expect, test } = require('@playwright/test');

const { createChunk } = require('../test/support/generateImage');
const { chooseFile, getField, openTab, pressButton } = require('./support/actions');
const { openAppOnPro, submitEditor } = require('./support/flows');
const { getNearestOwnedRows, getRow, getText } = require('./support/locators');
const { createPngFile, createRotatedJpegFile, getPhoto, tapPhoto } = require('./support/photos');

const ROSE_PIXEL = [0xaa, 0x33, 0x55, 255];
const BLACK_PIXEL = [0, 0, 0, 255];
const WHITE_PIXEL = [255, 255, 255, 255];
const TRANSPARENT_PIXEL = [0, 0, 0, 0];
const DISPLAY_P3_CODE_POINTS = [12, 13, 0, 1];

const ROSE_IMAGE = { width: 60, height: 40, getPixel: () => ROSE_PIXEL };

function createSplitImage(width, height, leftPixel, rightPixel) {
  return { width, height, getPixel: (x) => (x < width / 2 ? leftPixel : rightPixel) };
}

/** In each of `samples`, `x` and `y` are fractions of the image's size and `hex` is expected. */
const SAMPLING_CASES = [
  {
    description: 'two colors across the 5×5 window are averaged',
    image: createSplitImage(10, 10, BLACK_PIXEL, WHITE_PIXEL),
    samples: [
      { x: 0.25, y: 0.5, hex: '#000000' },
      { x: 0.45, y: 0.5, hex: '#666666' },
      { x: 0.75, y: 0.5, hex: '#FFFFFF' },
    ],
  },
  {
    description: 'the window is clipped at each corner',
    image: createSplitImage(20, 20, WHITE_PIXEL, ROSE_PIXEL),
    samples: [
      { x: 0.01, y: 0.01, hex: '#FFFFFF' },
      { x: 0.99, y: 0.01, hex: '#AA3355' },
      { x: 0.01, y: 0.99, hex: '#FFFFFF' },
      { x: 0.99, y: 0.99, hex: '#AA3355' },
    ],
  },
  {
    description: 'transparent pixels in the window have no weight',
    image: createSplitImage(10, 10, ROSE_PIXEL, TRANSPARENT_PIXEL),
    samples: [{ x: 0.45, y: 0.5, hex: '#AA3355' }],
  },
  {
    description: 'a 1×1 image is sampled',
    image: { ...ROSE_IMAGE, width: 1, height: 1 },
    samples: [{ x: 0.9, y: 0.9, hex: '#AA3355' }],
  },
  {
    description: 'a thin panorama is sampled at both ends',
    image: createSplitImage(6000, 4, ROSE_PIXEL, WHITE_PIXEL),
    samples: [
      { x: 0.05, y: 0.5, hex: '#AA3355' },
      { x: 0.95, y: 0.5, hex: '#FFFFFF' },
    ],
  },
  {
    description: 'a 12-megapixel image is sampled on both sides of an edge',
    image: createSplitImage(4000, 3000, BLACK_PIXEL, ROSE_PIXEL),
    samples: [
      { x: 0.47, y: 0.5, hex: '#000000' },
      { x: 0.53, y: 0.5, hex: '#AA3355' },
    ],
  },
  {
    description: 'a Display P3 image is converted to sRGB',
    image: { ...ROSE_IMAGE, chunks: [createChunk('cICP', DISPLAY_P3_CODE_POINTS)] },
    samples: [{ x: 0.5, y: 0.5, hex: '#B92454' }],
  },
];

function choosePng(page, image) {
  return chooseFile(page, 'Choose photo', createPngFile(image));
}

function getSampledHex(page) {
  return getText(page, /^#[0-9A-F]{6}$/);
}

test.beforeEach(async ({ page }) => {
  await openAppOnPro(page);
  await openTab(page, 'Match');
});

for (const { description, image, samples } of SAMPLING_CASES) {
  test(description, async ({ page }) => {
    await choosePng(page, image);
    for (const { x, y, hex } of samples) {
      await tapPhoto(page, x, y);
      await expect(getSampledHex(page)).toHaveText(hex);
    }
  });
}

test('the color of a flat image becomes the Match target', async ({ page }) => {
  await choosePng(page, ROSE_IMAGE);
  await tapPhoto(page, 0.5, 0.5);
  await pressButton(page, 'Match this color');
  await expect(getField(page, 'Target hex')).toHaveValue('#AA3355');
});

test('a sampled color is saved as a thread, which then matches it', async ({ page }) => {
  await choosePng(page, ROSE_IMAGE);
  await tapPhoto(page, 0.5, 0.5);
  await submitEditor(page, 'Save as thread', { Code: '309' });
  await expect(getNearestOwnedRows(page)).toHaveAccessibleName(/^DMC 309, .*ΔE00 0\.00/);
});

test('Save and add another does not carry the sampled color to the next thread', async ({
  page,
}) => {
  await choosePng(page, ROSE_IMAGE);
  await tapPhoto(page, 0.5, 0.5);
  await pressButton(page, 'Save as thread');
  await getField(page, 'Code').fill('309');
  await pressButton(page, 'Save and add another');
  await expect(getField(page, 'Code')).toHaveValue('');
  await getField(page, 'Code').fill('310');
  await expect(getField(page, 'Hex color')).toHaveValue('#000000');
});

test('a fully transparent spot asks for another', async ({ page }) => {
  await choosePng(page, createSplitImage(40, 40, ROSE_PIXEL, TRANSPARENT_PIXEL));
  await tapPhoto(page, 0.9, 0.5);
  await expect(getText(page, 'That spot is transparent')).toBeVisible();
  await expect(getSampledHex(page)).toHaveCount(0);
});

test('the EXIF orientation of a JPEG is respected', async ({ page }) => {
  await chooseFile(page, 'Choose photo', await createRotatedJpegFile(page));
  await tapPhoto(page, 0.8, 0.2);
  await expect(getSampledHex(page)).toHaveText('#FFFFFF');
  await tapPhoto(page, 0.2, 0.8);
  await expect(getSampledHex(page)).toHaveText('#000000');
});

test('dragging moves the sample under a magnifier that stays clear of the finger', async ({
  page,
}) => {
  const fingerRadius = 22;
  const magnifier = page.getByTestId('magnifier');
  await choosePng(page, createSplitImage(40, 40, ROSE_PIXEL, BLACK_PIXEL));
  const photoBox = await getPhoto(page).boundingBox();
  const fingerY = photoBox.y + photoBox.height * 0.7;
  await page.mouse.move(photoBox.x + photoBox.width * 0.2, fingerY);
  await page.mouse.down();
  await expect(getSampledHex(page)).toHaveText('#AA3355');

  await page.mouse.move(photoBox.x + photoBox.width * 0.8, fingerY, { steps: 4 });
  await expect(getSampledHex(page)).toHaveText('#000000');
  await expect(getRow(page, 'DMC 310')).toHaveAccessibleName(/ΔE00 0\.00/);
  const magnifierBox = await magnifier.boundingBox();
  expect(magnifierBox.y + magnifierBox.height).toBeLessThan(fingerY - fingerRadius);

  await page.mouse.up();
  await expect(magnifier).toBeHidden();
});

test('a canceled pick returns to Match without a message', async ({ page }) => {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose photo');
  await (await fileChooserEvent).element().dispatchEvent('cancel');
  await expect(page.getByRole('status').or(page.getByRole('alert'))).toHaveCount(0);
  await choosePng(page, ROSE_IMAGE);
  await expect(getPhoto(page)).toBeVisible();
});

test('an unreadable image is reported, and another can be chosen', async ({ page }) => {
  await chooseFile(page, 'Choose photo', {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: Buffer.from('not an image'),
  });
  await expect(page.getByRole('alert')).toContainText('That image couldn’t be read');
  await choosePng(page, ROSE_IMAGE);
  await expect(getPhoto(page)).toBeVisible();
});
