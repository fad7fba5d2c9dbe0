import type { Plan } from '../../core/plans/plan';
import { renderOverlayDocument } from '../../core/plans/renderLevel';
import { loadSharp } from '../images/loadSharp';

/** A level's overlay as a PNG. It holds no text, so the machine's fonts do not affect it. */
export async function rasterizeLevel(
  plan: Plan,
  level: number,
): Promise<Buffer> {
  const sharp = await loadSharp();
  return sharp(Buffer.from(renderOverlayDocument(plan, level)))
    .removeAlpha()
    .png({ compressionLevel: 9 })
    .toBuffer();
}
