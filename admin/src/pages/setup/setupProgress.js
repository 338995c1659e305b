// The flags of GET /api/setup-checklist, in the order of their steps.
export const SETUP_STEP_KEYS = [
  'hasCustomer',
  'hasStore',
  'hasLabelFormat',
  'hasTerminal',
  'hasUser',
  'hasInspection',
];

export function countCompletedSteps(checklist) {
  return SETUP_STEP_KEYS.filter(stepKey => checklist[stepKey]).length;
}
