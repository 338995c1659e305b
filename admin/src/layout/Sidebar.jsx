import { Divider } from '@mantine/core';
import {
  mdiAccountMultipleOutline,
  mdiBarcode,
  mdiCalendarCheckOutline,
  mdiCellphone,
  mdiClipboardCheckOutline,
  mdiDomain,
  mdiFileDocumentOutline,
  mdiMagnify,
  mdiReceiptTextOutline,
  mdiTableLarge,
  mdiTruckOutline,
} from '@mdi/js';
import SidebarLink from './SidebarLink.jsx';

const LINK_GROUPS = [
  [
    { to: '/shipments', label: 'Shipments', icon: mdiTruckOutline },
    {
      to: '/inspections',
      label: 'Inspections',
      icon: mdiClipboardCheckOutline,
    },
    { to: '/cases', label: 'Find a case', icon: mdiMagnify },
    { to: '/reports', label: 'Reports', icon: mdiTableLarge },
    {
      to: '/shipping-plans',
      label: 'Shipping plans',
      icon: mdiCalendarCheckOutline,
    },
  ],
  [
    { to: '/customers', label: 'Customers and stores', icon: mdiDomain },
    { to: '/label-formats', label: 'Label formats', icon: mdiBarcode },
    {
      to: '/document-settings',
      label: 'Document settings',
      icon: mdiFileDocumentOutline,
    },
  ],
  [
    { to: '/terminals', label: 'Terminals', icon: mdiCellphone },
    { to: '/users', label: 'Users', icon: mdiAccountMultipleOutline },
    { to: '/billing', label: 'Billing', icon: mdiReceiptTextOutline },
  ],
];

export default function Sidebar({ onNavigate }) {
  return LINK_GROUPS.map((links, groupIndex) => (
    <div key={links[0].to}>
      {groupIndex > 0 && <Divider m={8} />}
      {links.map(link => (
        <SidebarLink key={link.to} onClick={onNavigate} {...link} />
      ))}
    </div>
  ));
}
