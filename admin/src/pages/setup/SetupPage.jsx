import { Anchor, Card, Group, Progress, Text } from '@mantine/core';
import { Link } from 'react-router';
import { useGetSetupChecklistQuery } from '../../api/collectionsApi.js';
import Notice from '../../components/Notice.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import QueryResult from '../../components/QueryResult.jsx';
import PhoneInstructions from './PhoneInstructions.jsx';
import { countCompletedSteps, SETUP_STEP_KEYS } from './setupProgress.js';
import SetupStep from './SetupStep.jsx';

function renderChecklist(checklist) {
  const completedCount = countCompletedSteps(checklist);
  const nextStepKey = SETUP_STEP_KEYS.find(stepKey => !checklist[stepKey]);
  const canScan =
    checklist.hasStore && checklist.hasTerminal && checklist.hasUser;

  return (
    <>
      {checklist.hasInspection && (
        <Notice color="green" title="Your first result has arrived">
          See it under{' '}
          <Anchor
            component={Link}
            to="/shipments"
            c="inherit"
            underline="always"
          >
            Shipments
          </Anchor>
          .
        </Notice>
      )}
      <Card padding={0}>
        <Group px="lg" py="md">
          <Text fw={700}>
            {completedCount} of {SETUP_STEP_KEYS.length} done
          </Text>
          <Progress
            aria-label="Setup progress"
            flex={1}
            color="green"
            value={(100 * completedCount) / SETUP_STEP_KEYS.length}
          />
        </Group>
        <div role="list">
          {SETUP_STEP_KEYS.map((stepKey, index) => (
            <SetupStep
              key={stepKey}
              stepKey={stepKey}
              stepNumber={index + 1}
              isComplete={checklist[stepKey]}
              isNext={stepKey === nextStepKey}
            >
              {stepKey === 'hasInspection' && canScan && <PhoneInstructions />}
            </SetupStep>
          ))}
        </div>
      </Card>
    </>
  );
}

export default function SetupPage() {
  const checklistQuery = useGetSetupChecklistQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  return (
    <>
      <PageHeader
        title="Set up Tallybay"
        description="Have a customer’s store list and one of its case labels at hand."
      />
      <QueryResult query={checklistQuery}>{renderChecklist}</QueryResult>
    </>
  );
}
