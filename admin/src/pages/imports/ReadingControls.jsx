import { NativeSelect, SimpleGrid, Text } from '@mantine/core';
import {
  listColumnOptions,
  listEncodingOptions,
  listHeaderRowOptions,
} from './readingOptions.js';

const PLACEHOLDER_OPTION = { value: '', label: 'Choose…', disabled: true };

/**
 * Shows how the file was read, and lets the admin correct it. `choices` has
 * only what the admin chose; the server detects the rest. A choice clears the
 * ones that depend on it: sheet or encoding, then header row, then columns.
 */
export default function ReadingControls({
  preview,
  fields,
  choices,
  onChange,
}) {
  const { encoding, sheetNames, sheet } = preview;

  function getSelectProps(name, detectedValue, data, keptChoices) {
    const value = String(choices[name] ?? detectedValue ?? '');
    return {
      value,
      data: value ? data : [PLACEHOLDER_OPTION, ...data],
      onChange: event =>
        onChange({ ...keptChoices, [name]: event.target.value }),
      styles: selectStyles,
    };
  }

  return (
    <div>
      <SimpleGrid minColWidth={190} autoFlow="auto-fit" spacing="xs">
        {encoding ? (
          <NativeSelect
            label="Encoding"
            {...getSelectProps(
              'encoding',
              encoding,
              listEncodingOptions(encoding),
            )}
          />
        ) : (
          <NativeSelect
            label="Sheet"
            {...getSelectProps('sheetName', sheet?.name, sheetNames)}
          />
        )}
        {sheet && (
          <>
            <NativeSelect
              label="Header row"
              {...getSelectProps(
                'headerRowNumber',
                sheet.headerRowNumber,
                listHeaderRowOptions(sheet.firstRows),
                { encoding: choices.encoding, sheetName: choices.sheetName },
              )}
            />
            {fields.map(({ name, title }) => (
              <NativeSelect
                key={name}
                label={`${title} column`}
                {...getSelectProps(
                  `${name}Column`,
                  sheet.columnNumbers[name],
                  listColumnOptions(sheet.columns),
                  choices,
                )}
              />
            ))}
          </>
        )}
      </SimpleGrid>
      {sheet?.encodingSample && (
        <Text size="sm" c="dimmed" mt={6}>
          Choose another encoding if this text looks wrong:{' '}
          <Text span inherit fw={700} c="navy">
            {sheet.encodingSample}
          </Text>
        </Text>
      )}
    </div>
  );
}

const selectStyles = { input: { textOverflow: 'ellipsis' } };
