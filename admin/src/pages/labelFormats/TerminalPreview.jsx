import { Card, Stack, Text, Title } from '@mantine/core';
import {
  hasPrefix,
  normalizeLabelText,
  parseLabel,
  validateLabelFormat,
} from '@tallybay/domain';
import { useMemo } from 'react';
import Notice from '../../components/Notice.jsx';
import { parseRange } from './characterRanges.js';
import { convertToLabelFormat } from './labelFormatValues.js';
import PreviewWarnings from './PreviewWarnings.jsx';
import ResultBanner from './ResultBanner.jsx';
import { indexCustomers, previewDraftFormat } from './terminalSimulation.js';

const PRINTED_SEPARATOR_PATTERN = /[ ()]/;

// Returns what the admin has to do before a result can be computed, if anything.
function findNextStep(values, draftFormat) {
  if (!normalizeLabelText(values.sampleLabel)) {
    return 'Scan or paste a sample label to begin.';
  }
  if (!parseRange(values.storeCodeRange)) {
    return 'Drag across the store code, or click its first and last character.';
  }
  if (!draftFormat) {
    return 'Now select the case number: every character that can differ between two cases for one store.';
  }
  return validateLabelFormat(draftFormat)[0]?.message;
}

function explainScan({ scan, customer }, { sampleLabel, length, prefix }) {
  if (scan.result === 'ok') {
    return `Case number ${scan.serial}`;
  }
  if (scan.storeCode && parseLabel(sampleLabel, customer.labelFormats)) {
    return `${customer.name} has no active store with the selected code.`;
  }
  if (length && sampleLabel.length !== length) {
    return `The sample’s length is ${sampleLabel.length}, not ${length}.`;
  }
  return prefix && !hasPrefix(sampleLabel, prefix)
    ? `The sample doesn’t start with ${prefix}.`
    : 'The sample ends before the last selected character.';
}

export default function TerminalPreview({
  labelFormatId = 'new',
  values,
  masters,
}) {
  const customers = useMemo(() => indexCustomers(masters), [masters]);
  const draftFormat = convertToLabelFormat({
    ...values,
    id: labelFormatId,
    active: true,
  });
  const nextStep = findNextStep(values, draftFormat);
  const preview =
    !nextStep &&
    previewDraftFormat(draftFormat, customers, masters.labelFormats);

  return (
    <>
      <Card
        component="section"
        aria-label="What a terminal will show"
        padding={14}
      >
        <Stack gap={8} aria-live="polite">
          <Title order={2} fz={15} c="dimmed">
            What a terminal will show
          </Title>
          {preview ? (
            <>
              <ResultBanner scan={preview.scan} />
              <Text size="sm" c="dimmed">
                {explainScan(preview, draftFormat)}
              </Text>
            </>
          ) : (
            <Text
              bg="blue.1"
              c="blue"
              fz={15}
              fw={600}
              p="md"
              bdrs="md"
              mih={76}
            >
              {nextStep ??
                'Under “Used by”, choose the customer that this label is for.'}
            </Text>
          )}
        </Stack>
      </Card>
      {PRINTED_SEPARATOR_PATTERN.test(
        normalizeLabelText(values.sampleLabel),
      ) && (
        <Notice color="orange" title="Did you type this sample?">
          Spaces and brackets printed under a barcode usually aren’t in the
          barcode itself. Remove them unless a scanner entered them.
        </Notice>
      )}
      {preview && <PreviewWarnings preview={preview} />}
    </>
  );
}
