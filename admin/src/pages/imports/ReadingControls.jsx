import { NativeSelect, SimpleGrid } from '@mantine/core';
import Notice from '../../components/Notice.jsx';
import {
  listColumnOptions,
  listEncodingOptions,
  listHeaderRowOptions,
} from './readingOptions.js';

const PLACEHOLDER_OPTION = { value: '', label: 'Choose…', disabled: true };

/**
 * Shows how the file was read, and lets the admin correct it. `overrides` has
 * only what the admin chose; the server detects the rest. An override clears the
 * ones that depend on it: sheet or encoding, then header row, then columns.
 */
export default function ReadingControls({
  preview,
  fields,
  overrides,
  onChange,
}) {
  const { encoding, sheetNames, sheet } = preview;

  function getSelectProps(name, detectedValue, data, retainedOverrides) {
    const value = String(overrides[name] ?? detectedValue ?? '');
    return {
      value,
      data: value ? data : [PLACEHOLDER_OPTION, ...data],
      onChange: event =>
        onChange({ ...retainedOverrides, [name]: event.target.value }),
      styles: selectStyles,
    };
  }

  return (
    <>
      <SimpleGrid minColWidth={140} autoFlow="auto-fit" spacing="xs">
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
                {
                  encoding: overrides.encoding,
                  sheetName: overrides.sheetName,
                },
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
                  overrides,
                )}
              />
            ))}
          </>
        )}
      </SimpleGrid>
      {sheet?.encodingSample && (
        <Notice color="blue" title={sheet.encodingSample}>
          If these characters from your file look wrong, choose another
          encoding.
        </Notice>
      )}
    </>
  );
}

const selectStyles = { input: { textOverflow: 'ellipsis' } };
