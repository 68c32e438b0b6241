import { render } from '@testing-library/react-native';

import { phone } from './stubbedPhone';

/** Mounts the camera preview. React then commits its updates without `act`, as it does on a phone. */
export async function mountViewfinder() {
  const { unmount } = await render(<phone.capture.Viewfinder />);
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return unmount;
}
