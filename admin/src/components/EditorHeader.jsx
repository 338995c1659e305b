import { Button } from '@mantine/core';
import { Link } from 'react-router';
import ActiveBadge from './ActiveBadge.jsx';
import PageHeader from './PageHeader.jsx';

/** The title, Cancel and Save of a page whose `editor` is from useAssignedRecordEditor. */
export default function EditorHeader({ title, record, editor }) {
  return (
    <PageHeader
      title={title}
      badge={record?.active === false && <ActiveBadge active={false} />}
    >
      <Button component={Link} to={editor.returnPath} variant="outline">
        Cancel
      </Button>
      <Button type="submit" loading={editor.form.submitting}>
        Save
      </Button>
    </PageHeader>
  );
}
