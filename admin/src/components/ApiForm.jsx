import { Stack } from '@mantine/core';
import NavigationGuard from './NavigationGuard.jsx';
import Notice from './Notice.jsx';

/** The form element for an `apiForm` from useApiForm. */
export default function ApiForm({ apiForm, isGuarded = true, children }) {
  const { form, errorMessage, handleSubmit } = apiForm;

  return (
    <form noValidate onSubmit={handleSubmit}>
      <Stack>
        {errorMessage && <Notice color="red">{errorMessage}</Notice>}
        {children}
      </Stack>
      {/* The router supports one blocker, so an unchanged form registers none. */}
      {isGuarded && form.isDirty() && <NavigationGuard form={form} />}
    </form>
  );
}
