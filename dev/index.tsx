import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web does not define.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A browser would scroll a sheet's container to a field that gets the focus while it slides in.
const { focus } = HTMLElement.prototype;
HTMLInputElement.prototype.focus = function focusWithoutScrolling(): void {
  focus.call(this, { preventScroll: true });
};

// Skia reads global.CanvasKit at import time, so the app is imported after the wasm has loaded.
void LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' }).then(async () => {
  const { createPreview } = await import('./preview/createPreview');
  const { PreviewPage } = await import('./preview/PreviewPage');
  const preview = await createPreview(new URLSearchParams(location.search).get('scenario'));
  // For end-to-end tests and the browser console.
  Object.assign(window, { preview });
  registerRootComponent(() => <PreviewPage preview={preview} />);
});
