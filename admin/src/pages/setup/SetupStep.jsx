import { Box, Divider, Group, Text, ThemeIcon, Title } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import Icon from '../../components/Icon.jsx';
import StatusBadge from '../../components/StatusBadge.jsx';
import SetupStepAction from './SetupStepAction.jsx';
import { SETUP_STEPS } from './setupSteps.jsx';

/** One row of the checklist. `children` are shown until the step is complete. */
export default function SetupStep({
  stepKey,
  stepNumber,
  isComplete,
  isNext,
  children,
}) {
  const step = SETUP_STEPS[stepKey];

  return (
    <div role="listitem" aria-label={step.title}>
      <Divider />
      <Group px="lg" py={isComplete ? 'xs' : 'md'}>
        <ThemeIcon
          size={32}
          radius="xl"
          fw={800}
          color={isComplete ? 'green' : 'navy'}
          variant={isComplete || isNext ? 'filled' : 'light'}
        >
          {isComplete ? <Icon path={mdiCheck} /> : stepNumber}
        </ThemeIcon>
        <Box flex="1 1 10rem">
          <Title order={2}>{step.title}</Title>
          {!isComplete && (
            <Text c="dimmed" fz={15}>
              {step.description}
            </Text>
          )}
        </Box>
        {isComplete && <StatusBadge color="green">Done</StatusBadge>}
        {!isComplete && step.actionLabel && (
          <SetupStepAction step={step} isNext={isNext} />
        )}
      </Group>
      {!isComplete && children}
    </div>
  );
}
