import type { ComponentType } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { createPreviewServices } from './createPreviewServices';
import { previewOptionsSchema } from './previewOptions';

const SAFE_AREA_INSETS = {
  notch: { top: 47, bottom: 34, left: 0, right: 0 },
  statusBar: { top: 20, bottom: 0, left: 0, right: 0 },
};

export async function createPreviewRoot(): Promise<ComponentType> {
  // BottomSheetTextInput calls this on blur, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // It also asks its input for a node handle by this method, and warns when there is none.
  Object.assign(HTMLElement.prototype, {
    getNativeScrollRef(this: HTMLElement) {
      return this;
    },
  });

  const query = Object.fromEntries(new URLSearchParams(window.location.search));
  const options = previewOptionsSchema.parse(query);
  const { services, controls } = await createPreviewServices(options);
  window.kingpost = controls;

  return function PreviewRoot() {
    const { width, height } = useWindowDimensions();
    return (
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext value={SAFE_AREA_INSETS[options.insets ?? 'notch']}>
          <App services={services} />
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  };
}
