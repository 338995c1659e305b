import { Group } from '@mantine/core';
import { SCAN_RESULT_TITLES } from '@tallybay/domain';
import StatusBadge from '../../components/StatusBadge.jsx';
import TwoLineCell from '../../components/TwoLineCell.jsx';
import { formatDateTime } from '../../utils/formatting.js';

const COLORS_BY_RESULT = {
  ok: 'green',
  duplicate: 'orange',
  unknownStore: 'red',
  wrongCustomer: 'red',
  unreadable: 'red',
};

export default function ScanResult({ scan }) {
  const { result, voidedByUserName, voidedAt } = scan;
  const title = SCAN_RESULT_TITLES[result];
  if (!scan.void) {
    return <StatusBadge color={COLORS_BY_RESULT[result]}>{title}</StatusBadge>;
  }
  const voidDetails = [voidedByUserName, voidedAt && formatDateTime(voidedAt)];
  return (
    <TwoLineCell detail={voidDetails.filter(Boolean).join(', ')}>
      <Group gap={4}>
        <StatusBadge color="gray">{title}</StatusBadge>
        <StatusBadge color="red">Void</StatusBadge>
      </Group>
    </TwoLineCell>
  );
}
