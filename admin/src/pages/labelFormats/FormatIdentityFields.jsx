import { Select, SimpleGrid, Text, TextInput } from '@mantine/core';
import { SYMBOLOGY_TITLES } from '@tallybay/domain';
import { createOptions } from '../../utils/selectOptions.js';
import { KIND_TITLES } from './labelFields.js';

const SYMBOLOGY_HINTS = {
  code128: 'Bars of four widths. Includes GS1-128, printed with (00).',
  itf: 'Bars of two widths, often in a frame. Digits only.',
  qr: 'A square of dots.',
  ean13: '13 digits, as on a product.',
};

function renderSymbologyOption({ option }) {
  return (
    <div>
      {option.label}
      <Text size="xs">{SYMBOLOGY_HINTS[option.value]}</Text>
    </div>
  );
}

export default function FormatIdentityFields({ form }) {
  return (
    <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="xs">
      <TextInput label="Name" {...form.getInputProps('name')} />
      <Select
        label="Kind"
        data={createOptions(KIND_TITLES)}
        {...form.getInputProps('kind')}
      />
      <Select
        label="Barcode type"
        placeholder="Choose"
        data={createOptions(SYMBOLOGY_TITLES)}
        renderOption={renderSymbologyOption}
        maxDropdownHeight={320}
        {...form.getInputProps('symbology')}
      />
    </SimpleGrid>
  );
}
