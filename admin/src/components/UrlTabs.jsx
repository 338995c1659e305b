import { Stack, Tabs } from '@mantine/core';
import { useUrlFilters } from '../hooks/useUrlFilters.js';

/** Shows one of `tabs`, each `{ value, title, content }`, and keeps the choice in the URL. */
export default function UrlTabs({ tabs }) {
  const { filters, setFilters } = useUrlFilters({ view: tabs[0].value });
  const activeTab = tabs.find(tab => tab.value === filters.view) ?? tabs[0];

  return (
    <Tabs value={activeTab.value} onChange={view => setFilters({ view })}>
      <Tabs.List>
        {tabs.map(({ value, title }) => (
          <Tabs.Tab key={value} value={value}>
            {title}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel key={activeTab.value} value={activeTab.value} pt="md">
        <Stack>{activeTab.content}</Stack>
      </Tabs.Panel>
    </Tabs>
  );
}
