import type { OverlayOptions } from 'sharp';
import { loadSharp } from '../../server/images/loadSharp';
import type { PictureRecipe } from './pictureRecipes';

/** In pixels and degrees; `x` and `y` locate the center. */
interface Placement {
  x: number;
  y: number;
  size: number;
  angle: number;
}

interface Layout {
  width: number;
  height: number;
  ringRadii: number[];
  placements: Placement[];
}

const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };
const SHADOW = { margin: 24, offsetY: 10, blurSigma: 8, opacity: 0.24 };

// The first dish alone fills a centered square crop, and all five fit a 3:1 crop.
const COVER_LAYOUT: Layout = {
  width: 960,
  height: 480,
  ringRadii: [190, 310, 440],
  placements: [
    { x: 480, y: 236, size: 290, angle: 0 },
    { x: 232, y: 290, size: 176, angle: -10 },
    { x: 730, y: 192, size: 176, angle: 10 },
    { x: 104, y: 156, size: 116, angle: -14 },
    { x: 858, y: 322, size: 116, angle: 14 },
  ],
};

const DISH_CANVAS = { width: 480, height: 360, ringRadii: [150] };
const SINGLE_DISH_LAYOUT: Layout = {
  ...DISH_CANVAS,
  placements: [{ x: 240, y: 176, size: 236, angle: 0 }],
};
const GARNISHED_DISH_LAYOUT: Layout = {
  ...DISH_CANVAS,
  placements: [
    { x: 220, y: 172, size: 228, angle: 0 },
    { x: 326, y: 238, size: 116, angle: 10 },
  ],
};

function selectLayout({ kind, emoji }: PictureRecipe): Layout {
  if (kind === 'cover') {
    return COVER_LAYOUT;
  }
  return emoji.length > 1 ? GARNISHED_DISH_LAYOUT : SINGLE_DISH_LAYOUT;
}

function resolveEmojiPath(emoji: string): string {
  const fileName = [...emoji]
    .map(character => character.codePointAt(0)?.toString(16))
    .join('-');
  return require.resolve(`@lobehub/fluent-emoji-3d/assets/${fileName}.webp`);
}

function buildBackgroundSvg(
  { width, height, ringRadii }: Layout,
  [centerColor, edgeColor]: PictureRecipe['colors'],
): Buffer {
  const rings = ringRadii.map(
    radius =>
      `<circle cx="50%" cy="50%" r="${radius}" fill="#fff" opacity="${
        0.3 / ringRadii.length
      }"/>`,
  );
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <radialGradient id="background" r="0.75">
        <stop stop-color="${centerColor}"/>
        <stop offset="1" stop-color="${edgeColor}"/>
      </radialGradient>
      <rect width="100%" height="100%" fill="url(#background)"/>
      ${rings.join('')}
    </svg>`);
}

/** Returns the shadow layer, then the emoji's own. */
async function renderEmojiLayers(
  emoji: string,
  { x, y, size, angle }: Placement,
): Promise<OverlayOptions[]> {
  const sharp = await loadSharp();
  const { margin } = SHADOW;
  const { data, info } = await sharp(resolveEmojiPath(emoji))
    .resize(size)
    .rotate(angle, { background: TRANSPARENT })
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background: TRANSPARENT,
    })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = {
    width: info.width,
    height: info.height,
    channels: info.channels,
  };
  const shadow = await sharp(data, { raw })
    .blur(SHADOW.blurSigma)
    .linear([0.2, 0.1, 0.1, SHADOW.opacity], [0, 0, 0, 0])
    .raw()
    .toBuffer();
  const left = Math.round(x - info.width / 2);
  const top = Math.round(y - info.height / 2);
  return [
    { input: shadow, raw, left, top: top + SHADOW.offsetY },
    { input: data, raw, left, top },
  ];
}

/** Returns a PNG. */
export async function renderPicture(recipe: PictureRecipe): Promise<Buffer> {
  const sharp = await loadSharp();
  const layout = selectLayout(recipe);
  const layers = await Promise.all(
    recipe.emoji.map((emoji, index) =>
      renderEmojiLayers(emoji, layout.placements[index]!),
    ),
  );
  return sharp(buildBackgroundSvg(layout, recipe.colors))
    .composite(layers.flat())
    .png({ compressionLevel: 0 })
    .toBuffer();
}
