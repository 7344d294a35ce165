import { LIMITS } from '@tenant-housing/common/rules/limits';

export const JPEG_QUALITY = 0.8;

/** The size at which an upright picture is queued: never enlarged, and at most 1600 px on its long edge. */
export function queuedSize({ width, height }) {
  const scale = Math.min(1, LIMITS.photoEdge / Math.max(width, height));
  return { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 };
}
