export const LAYOUT_TITLES = {
  combined: 'All stores together',
  perStore: 'One page per store',
};
