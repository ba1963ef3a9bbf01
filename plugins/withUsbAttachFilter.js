const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const ATTACH_ACTION = { 'android:name': 'android.hardware.usb.action.USB_DEVICE_ATTACHED' };
// The resource is in modules/usb-serial.
const DEVICE_LIST = { 'android:resource': '@xml/usb_serial_devices' };

/**
 * Makes Android offer to always open the app for the radio's serial port. With that, it grants access
 * at each attach without a prompt, which would otherwise delay the release of a keyed radio.
 */
module.exports = function withUsbAttachFilter(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const metadata = activity['meta-data'] ?? [];
    // A repeated prebuild starts from the manifest of the previous one.
    if (metadata.some(({ $ }) => $['android:name'] === ATTACH_ACTION['android:name'])) {
      return modConfig;
    }
    activity['intent-filter'].push({ action: [{ $: ATTACH_ACTION }] });
    activity['meta-data'] = [...metadata, { $: { ...ATTACH_ACTION, ...DEVICE_LIST } }];
    return modConfig;
  });
};
