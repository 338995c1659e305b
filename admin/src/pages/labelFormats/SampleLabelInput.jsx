import { TextInput } from '@mantine/core';
import { normalizeLabelText } from '@tallybay/domain';

function getLabelLength(text) {
  return normalizeLabelText(text).length || '';
}

// With the text selected, a scanner's next read replaces it instead of appending.
function selectTextOnEnter(event) {
  if (event.key === 'Enter') {
    event.currentTarget.select();
  }
}

export default function SampleLabelInput({ form, isNewFormat }) {
  function handleChange({ currentTarget: { value: text } }) {
    // A saved length, or one that the admin has changed, doesn't follow the sample.
    const { length, sampleLabel } = form.getValues();
    if (isNewFormat && length === getLabelLength(sampleLabel)) {
      form.setFieldValue('length', getLabelLength(text));
    }
    form.setFieldValue('sampleLabel', text);
  }

  return (
    <TextInput
      label="Scan or paste a sample label"
      placeholder="Or type the characters under the barcode, without spaces or brackets"
      autoFocus={isNewFormat}
      autoComplete="off"
      spellCheck={false}
      {...form.getInputProps('sampleLabel')}
      onChange={handleChange}
      onFocus={event => event.currentTarget.select()}
      onKeyDown={selectTextOnEnter}
    />
  );
}
