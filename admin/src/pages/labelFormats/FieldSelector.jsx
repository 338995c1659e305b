import { Group, Radio, Stack, Text } from '@mantine/core';
import {
  hasPrefix,
  MAX_LABEL_LENGTH,
  normalizeLabelText,
} from '@tallybay/domain';
import { useState } from 'react';
import { formatRange, parseRange } from './characterRanges.js';
import CharacterStrip from './CharacterStrip.jsx';
import classes from './FieldSelector.module.css';
import { LABEL_FIELDS } from './labelFields.js';

function getRangesByField(raw, { prefix, storeCodeRange, serialRange }) {
  // A case number can span the other two, so it has the lowest priority.
  return {
    storeCodeRange: parseRange(storeCodeRange),
    prefix: hasPrefix(raw, prefix) ? { start: 0, end: prefix.length } : null,
    serialRange: parseRange(serialRange),
  };
}

export default function FieldSelector({ form }) {
  const [activeField, setActiveField] = useState('storeCodeRange');
  const raw = normalizeLabelText(form.values.sampleLabel);

  function selectRange(range) {
    const value =
      activeField === 'prefix' ? raw.slice(0, range.end) : formatRange(range);
    form.setFieldValue(activeField, value);
  }

  function activateEmptyField() {
    const emptyField = ['storeCodeRange', 'serialRange'].find(
      field => form.getValues()[field] === '',
    );
    setActiveField(emptyField ?? activeField);
  }

  return (
    <Stack gap={8}>
      <Radio.Group
        label="Select the characters of the"
        className={classes.fieldGroup}
        value={activeField}
        onChange={setActiveField}
      >
        <Group gap={6}>
          {Object.entries(LABEL_FIELDS).map(([field, { title, color }]) => (
            <Radio.Card
              key={field}
              value={field}
              tabIndex={field === activeField ? 0 : -1}
              className={classes.fieldChip}
              c={color}
              bg={`${color}.1`}
            >
              {title}
            </Radio.Card>
          ))}
        </Group>
      </Radio.Group>
      {raw ? (
        <CharacterStrip
          key={raw}
          text={raw.slice(0, MAX_LABEL_LENGTH)}
          rangesByField={getRangesByField(raw, form.values)}
          activeField={activeField}
          onSelect={selectRange}
          onSelectionEnd={activateEmptyField}
        />
      ) : (
        <Text size="sm" c="dimmed" className={classes.emptyStrip}>
          The sample’s characters will appear here.
        </Text>
      )}
    </Stack>
  );
}
