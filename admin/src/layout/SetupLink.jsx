import { Divider, Text } from '@mantine/core';
import { mdiFormatListChecks } from '@mdi/js';
import { useGetSetupChecklistQuery } from '../api/collectionsApi.js';
import {
  countCompletedSteps,
  SETUP_STEP_KEYS,
} from '../pages/setup/setupProgress.js';
import SidebarLink from './SidebarLink.jsx';

/** Leads to the checklist until the organization's first result has arrived. */
export default function SetupLink({ onClick }) {
  const { data: checklist } = useGetSetupChecklistQuery();
  if (!checklist || checklist.hasInspection) {
    return null;
  }

  return (
    <div>
      <SidebarLink
        to="/setup"
        label="Setup"
        icon={mdiFormatListChecks}
        onClick={onClick}
      >
        <Text span size="sm" c="blue" fw={700}>
          {countCompletedSteps(checklist)} of {SETUP_STEP_KEYS.length}
        </Text>
      </SidebarLink>
      <Divider m={8} />
    </div>
  );
}
