import { ActionIcon, Group, Paper, Select, Stack, Text } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp, mdiClose } from '@mdi/js';
import Icon from '../../components/Icon.jsx';
import {
  getOptionLabel,
  useRecordOptions,
} from '../../hooks/useRecordOptions.js';

/** Edits `value`, the ids of a customer's label formats in matching order. */
export default function LabelFormatOrderInput({
  value,
  onChange,
  ...selectProps
}) {
  const options = useRecordOptions('label-formats');

  function listActions(id, index) {
    const otherIds = value.toSpliced(index, 1);
    return [
      {
        label: 'Move up',
        icon: mdiArrowUp,
        nextValue: index > 0 && otherIds.toSpliced(index - 1, 0, id),
      },
      {
        label: 'Move down',
        icon: mdiArrowDown,
        nextValue:
          index < otherIds.length && otherIds.toSpliced(index + 1, 0, id),
      },
      { label: 'Remove', icon: mdiClose, nextValue: otherIds },
    ];
  }

  function renderFormat(id, index) {
    const name = getOptionLabel(options, id);
    return (
      <Paper key={id} bg="gray.0" py={4} pl={14} pr={4} withBorder>
        <Group gap={0} wrap="nowrap">
          <Text flex={1} miw={0}>
            {index + 1}. {name}
          </Text>
          {listActions(id, index).map(({ label, icon, nextValue }) => (
            // A `disabled` button would lose the keyboard focus after a move.
            <ActionIcon
              key={label}
              variant="subtle"
              size="lg"
              aria-label={`${label} ${name}`}
              aria-disabled={!nextValue}
              opacity={nextValue ? 1 : 0.3}
              onClick={() => onChange(nextValue || value)}
            >
              <Icon path={icon} size={18} />
            </ActionIcon>
          ))}
        </Group>
      </Paper>
    );
  }

  function renderInputContainer(input) {
    return (
      <Stack gap={6}>
        {value.map(renderFormat)}
        {input}
      </Stack>
    );
  }

  return (
    <Select
      {...options}
      label="Label formats"
      description="Terminals try them in this order and use the first that matches."
      placeholder="Add a label format"
      searchable={false}
      data={options.data.filter(option => !value.includes(option.value))}
      value={null}
      onChange={id => onChange([...value, id])}
      inputContainer={renderInputContainer}
      {...selectProps}
    />
  );
}
