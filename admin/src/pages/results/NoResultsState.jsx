import EmptyState from '../../components/EmptyState.jsx';

export default function NoResultsState({ icon, pluralNoun, filters = {} }) {
  return Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon={icon}
      title={`No ${pluralNoun} match`}
      description="Change or clear the filters."
    />
  ) : (
    <EmptyState
      icon={icon}
      title={`No ${pluralNoun} yet`}
      description="Close an inspection on a terminal, then tap “Send results” on its Sync tab."
    />
  );
}
