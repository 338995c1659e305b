import { useForm } from '@mantine/form';
import { useState } from 'react';
import { getErrorMessage } from '../api/apiErrors.js';
import { showSuccessToast } from '../utils/toasts.js';

/**
 * A Mantine form whose `submitValues(values)` sends a request. The response's
 * `fieldErrors` appear beside their inputs, and any other failure in
 * `errorMessage`. `formOptions` are passed to useForm.
 */
export function useApiForm({
  initialValues,
  submitValues,
  successMessage,
  onSuccess,
  ...formOptions
}) {
  // RTK Query freezes its data, and useForm's copies keep the read-only properties.
  const form = useForm({
    initialValues: structuredClone(initialValues),
    ...formOptions,
  });
  const [errorMessage, setErrorMessage] = useState(null);

  function showFieldErrors(fieldErrors) {
    const fields = Object.keys(fieldErrors);
    const messagesWithoutInput = fields
      .filter(field => !form.getInputNode(field))
      .map(field => fieldErrors[field]);
    form.setErrors(fieldErrors);
    setErrorMessage(messagesWithoutInput.join(' '));
    const invalidInputs = fields.map(form.getInputNode);
    [...document.querySelectorAll('input, textarea')]
      .find(input => invalidInputs.includes(input))
      ?.focus();
  }

  function showFailure(error) {
    if (error.data?.fieldErrors) {
      showFieldErrors(error.data.fieldErrors);
    } else {
      setErrorMessage(getErrorMessage(error));
    }
  }

  function finishSubmission(result) {
    form.resetDirty();
    if (successMessage) {
      showSuccessToast(successMessage);
    }
    return onSuccess?.(result);
  }

  function submitForm(values) {
    setErrorMessage(null);
    return submitValues(values).then(finishSubmission, showFailure);
  }

  return {
    form,
    errorMessage,
    handleSubmit: form.onSubmit(submitForm, showFieldErrors),
  };
}
