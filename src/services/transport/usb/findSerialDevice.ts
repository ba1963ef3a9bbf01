import type { UsbDevice, UsbHost } from '../../platform/UsbHost';

/** The Silicon Labs CP2102 in the IC-7300. Other products use it too, so the radio is asked who it is. */
const VENDOR_ID = 0x10c4;
const PRODUCT_ID = 0xea60;

export function findSerialDevice(usb: UsbHost): UsbDevice | undefined {
  return usb
    .listDevices()
    .find(({ vendorId, productId }) => vendorId === VENDOR_ID && productId === PRODUCT_ID);
}
