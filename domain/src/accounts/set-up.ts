/** What a new lab does before its first patient. */
export const setUpSteps = ['letterhead', 'upi', 'staff'] as const;
export type SetUpStep = (typeof setUpSteps)[number];
