export const KIND_TITLES = { scm: 'SCM', custom: 'Custom' };

// The parts of a label that an admin selects, keyed by their form field.
export const LABEL_FIELDS = {
  prefix: { title: 'Prefix', color: 'orange' },
  storeCodeRange: { title: 'Store code', color: 'blue' },
  serialRange: { title: 'Case number', color: 'green' },
};
