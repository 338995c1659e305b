import { Center, Loader } from '@mantine/core';

export default function LoadingState() {
  return (
    <Center role="status" aria-label="Loading" h={240}>
      <Loader />
    </Center>
  );
}
