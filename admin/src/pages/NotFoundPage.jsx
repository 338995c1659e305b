import { Card } from '@mantine/core';
import ErrorState from '../components/ErrorState.jsx';
import PageHeader from '../components/PageHeader.jsx';

export default function NotFoundPage() {
  return (
    <>
      <PageHeader title="No such page" />
      <Card>
        <ErrorState error={{ status: 404 }} />
      </Card>
    </>
  );
}
