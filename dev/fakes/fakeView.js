import { useLayoutEffect } from 'react';
import { View } from 'react-native';

/** Creates an empty component, and `getProps`, which returns null while it is unmounted. */
export function createFakeView(testID) {
  let mountedProps = null;

  function FakeView(props) {
    useLayoutEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    }, [props]);

    return <View testID={testID} />;
  }

  return { FakeView, getProps: () => mountedProps };
}
