import { useState } from 'react';

function openDialog(dialog) {
  dialog?.showModal();
}

export default function BrowserDatePicker({ value, onChange }) {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <dialog
      ref={openDialog}
      className="date-picker"
      onClose={event => onChange(event.target.returnValue || value)}
    >
      <form method="dialog">
        <input
          type="date"
          aria-label="Date"
          max="9999-12-31"
          required
          value={selectedDate}
          onChange={event => setSelectedDate(event.target.value)}
        />
        <button value={selectedDate}>Done</button>
      </form>
    </dialog>
  );
}
