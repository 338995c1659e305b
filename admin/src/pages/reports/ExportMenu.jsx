import { Button, Menu } from '@mantine/core';
import { mdiTrayArrowDown } from '@mdi/js';
import { serializeParams } from '../../api/baseApi.js';
import Icon from '../../components/Icon.jsx';

const FORMAT_TITLES = { xlsx: 'Excel', csv: 'CSV' };

export default function ExportMenu({ filters }) {
  function renderItems(title, view) {
    return Object.entries(FORMAT_TITLES).map(([format, formatTitle]) => (
      <Menu.Item
        key={format}
        component="a"
        download
        href={`/api/reports/export?${serializeParams({ ...filters, view, format })}`}
      >
        {title} ({formatTitle})
      </Menu.Item>
    ));
  }

  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button leftSection={<Icon path={mdiTrayArrowDown} />}>Export</Button>
      </Menu.Target>
      <Menu.Dropdown>
        {renderItems('This table', filters.view)}
        <Menu.Divider />
        {renderItems('One row per case', 'cases')}
      </Menu.Dropdown>
    </Menu>
  );
}
