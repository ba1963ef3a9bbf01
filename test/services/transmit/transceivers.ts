/** One model per transport. Every PTT safety test runs on each. */
export const SAFETY_TEST_MODELS = ['IC-705'];

export function setLinkDown({ fakeRadio }, isLinkDown) {
  fakeRadio.network.isLinkDown = isLinkDown;
}
