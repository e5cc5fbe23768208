import type { ClipRefusalCode } from './clipRefusal';

/** Refusals of the file itself, which give no evidence about its content. */
const FILE_REFUSAL_CODES: ClipRefusalCode[] = ['empty_file', 'damaged_file', 'undecodable'];

/** Whether footage that live detection reported, and the analysis refused, can still hold a kick. */
export function isDoubtfulKick(kick: { isLikely: boolean }, code: ClipRefusalCode): boolean {
  return code !== 'no_ball' && (kick.isLikely || FILE_REFUSAL_CODES.includes(code));
}
