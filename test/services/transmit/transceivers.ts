/** One model per transport. Every PTT safety test runs on each. */
export const SAFETY_TEST_MODELS = ['IC-705', 'IC-7300'];

export function setLinkDown({ fakeRadio, platform }, isLinkDown) {
  (platform.usb.radio ?? fakeRadio.network).isLinkDown = isLinkDown;
}
