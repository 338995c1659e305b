import { DatePickerInput } from '@mantine/dates';
import { mdiCalendarBlankOutline } from '@mdi/js';
import dayjs from 'dayjs';
import { useState } from 'react';
import Icon from './Icon.jsx';

function createPreset(label, ...days) {
  return { label, value: days.map(day => day.format('YYYY-MM-DD')) };
}

function listPresets() {
  const today = dayjs();
  const yesterday = today.subtract(1, 'day');
  const lastMonth = today.subtract(1, 'month');
  return [
    createPreset('Today', today, today),
    createPreset('Yesterday', yesterday, yesterday),
    createPreset('Last 7 days', today.subtract(6, 'day'), today),
    createPreset('This month', today.startOf('month'), today),
    createPreset(
      'Last month',
      lastMonth.startOf('month'),
      lastMonth.endOf('month'),
    ),
  ];
}

/** `from` and `to` are `YYYY-MM-DD` or `''`; `onChange` receives both. */
export default function DateRangeInput({ from, to, onChange, ...inputProps }) {
  // The first date of a range whose second date has not been chosen yet.
  const [pendingDate, setPendingDate] = useState(null);

  function handleChange([firstDate, lastDate]) {
    const isIncomplete = firstDate && !lastDate;
    // The picker reports an empty range when it closes on an incomplete one.
    const isAbandoned = pendingDate && !firstDate;
    setPendingDate(isIncomplete ? firstDate : null);
    if (!isIncomplete && !isAbandoned) {
      onChange({ from: firstDate ?? '', to: lastDate ?? '' });
    }
  }

  return (
    <DatePickerInput
      type="range"
      allowSingleDateInRange
      weekendDays={[]}
      miw={280}
      placeholder="All dates"
      valueFormat="MMM D, YYYY"
      leftSection={<Icon path={mdiCalendarBlankOutline} />}
      leftSectionPointerEvents="none"
      presets={listPresets()}
      ariaLabels={{
        previousMonth: 'Previous month',
        nextMonth: 'Next month',
        previousYear: 'Previous year',
        nextYear: 'Next year',
        previousDecade: 'Previous decade',
        nextDecade: 'Next decade',
      }}
      clearButtonProps={{ 'aria-label': 'Clear dates' }}
      value={pendingDate ? [pendingDate, null] : [from || null, to || null]}
      onChange={handleChange}
      {...inputProps}
    />
  );
}
