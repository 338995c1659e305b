import { Box, Text } from '@mantine/core';
import { useId } from 'react';
import { isInRange } from './characterRanges.js';
import classes from './CharacterStrip.module.css';
import { LABEL_FIELDS } from './labelFields.js';
import { useRangeSelection } from './useRangeSelection.js';

export default function CharacterStrip({
  text,
  rangesByField,
  activeField,
  onSelect,
  onSelectionEnd,
}) {
  const id = useId();
  const { cursorIndex, listProps, getItemProps } = useRangeSelection({
    itemCount: text.length,
    onSelect,
    onSelectionEnd,
  });

  function getColorProps(index) {
    const field = [activeField, ...Object.keys(rangesByField)].find(candidate =>
      isInRange(index, rangesByField[candidate]),
    );
    const color = LABEL_FIELDS[field]?.color;
    return color && { c: color, bg: `${color}.1` };
  }

  return (
    <div>
      <div
        role="listbox"
        aria-label={`Characters of the ${LABEL_FIELDS[activeField].title.toLowerCase()}`}
        aria-orientation="horizontal"
        aria-multiselectable
        aria-activedescendant={`${id}-${cursorIndex}`}
        aria-describedby={`${id}-hint`}
        tabIndex={0}
        className={classes.strip}
        {...listProps}
      >
        {/* Format offsets count UTF-16 code units, as split('') does. */}
        {text.split('').map((character, index) => (
          <Box
            key={index}
            id={`${id}-${index}`}
            role="option"
            aria-label={`Character ${index + 1}: ${character}`}
            aria-selected={isInRange(index, rangesByField[activeField])}
            className={classes.character}
            mod={{ cursor: index === cursorIndex }}
            {...getColorProps(index)}
            {...getItemProps(index)}
          >
            {character}
          </Box>
        ))}
      </div>
      <Text id={`${id}-hint`} size="sm" c="dimmed" className={classes.hint}>
        Move with the arrow keys, and hold Shift to select.
      </Text>
    </div>
  );
}
