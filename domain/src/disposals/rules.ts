import { alreadyHandled, invalid, Refusal } from '../refusal';

export const disposalCategories = ['biohazard', 'expired_reagent', 'damaged_inventory'] as const;
type DisposalCategory = (typeof disposalCategories)[number];

export const disposalCategoryLabels: Record<DisposalCategory, string> = {
  biohazard: 'Biohazard',
  expired_reagent: 'Expired reagent',
  damaged_inventory: 'Damaged inventory',
};

export const disposalDecisions = ['approved', 'rejected'] as const;
type DisposalDecision = (typeof disposalDecisions)[number];

export const disposalStatuses = ['pending', ...disposalDecisions] as const;
export type DisposalStatus = (typeof disposalStatuses)[number];

export const disposalStatusLabels: Record<DisposalStatus, string> = {
  pending: 'Pending',
  approved: 'Approved',
  rejected: 'Rejected',
};

/** The network's route and the table that its field tool writes hold the same limits. */
export const disposalLimits = {
  requesterName: 200,
  item: 200,
  unit: 40,
  reason: 2000,
  quantity: 1_000_000,
} as const;

const MAX_PHOTOS = 20;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const PHOTO_TOO_LARGE = 'This photo is larger than 10 MB. Choose a smaller one.';

interface DisposalState {
  decidedBy: string | null;
  photoKeys: readonly string[];
}

export function whyNotDecide(request: DisposalState, decision: DisposalDecision): Refusal | null {
  if (request.decidedBy !== null) return alreadyHandled(request.decidedBy);
  if (decision === 'approved' && request.photoKeys.length === 0) {
    return invalid('decision', 'A request without a photo cannot be approved.');
  }
  return null;
}

/** The proof that a decision was made on stays as it was. */
export function whyNotAddPhoto(request: DisposalState): Refusal | null {
  if (request.decidedBy !== null) return alreadyHandled(request.decidedBy);
  if (request.photoKeys.length >= MAX_PHOTOS) {
    return new Refusal('CONFLICT', `A request holds at most ${MAX_PHOTOS} photos.`);
  }
  return null;
}
