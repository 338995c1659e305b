import { Box, Group, Text } from '@mantine/core';
import { mdiCheckCircle, mdiCloseOctagon, mdiVolumeOff } from '@mdi/js';
import { describeScan } from '@tallybay/domain';
import Icon from '../../components/Icon.jsx';

const IGNORED_BANNER = {
  color: 'gray.6',
  icon: mdiVolumeOff,
  title: 'Nothing',
  detail: 'It has an ignored prefix.',
};

function getBanner(scan) {
  if (scan.result === 'ignored') {
    return IGNORED_BANNER;
  }
  return scan.result === 'ok'
    ? { color: 'green.6', icon: mdiCheckCircle, ...describeScan(scan) }
    : { color: 'red.5', icon: mdiCloseOctagon, ...describeScan(scan) };
}

export default function ResultBanner({ scan }) {
  const { color, icon, title, detail } = getBanner(scan);

  return (
    <Group
      bg={color}
      c="white"
      bdrs="md"
      px="md"
      py="sm"
      mih={76}
      gap="sm"
      wrap="nowrap"
    >
      <Icon path={icon} size={38} />
      <Box miw={0}>
        <Text fz={23} fw={800} lh={1.2}>
          {title}
        </Text>
        <Text lh={1.3}>{detail}</Text>
      </Box>
    </Group>
  );
}
