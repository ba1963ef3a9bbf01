/**
 * Holds decoded text back until the evidence for a signal adds up to threshold, and discards it when
 * the sum falls to zero. Unlike a level squelch, it loses no character at the start of a weak signal.
 */
export class Squelch {
  isOpen = false;
  private evidenceSum = 0;
  private pendingText = '';

  constructor(
    private readonly threshold: number,
    private readonly onText: (text: string) => void,
  ) {}

  /** There is no evidence of a signal, so all text so far has been printed or discarded. */
  get isIdle(): boolean {
    return this.evidenceSum === 0;
  }

  addText(text: string): void {
    this.pendingText += text;
  }

  /** A transmission may be starting, so text held by a closed squelch came from noise. */
  markPreamble(): void {
    if (!this.isOpen) this.pendingText = '';
  }

  /** evidence is positive on average for a signal, and negative for noise. */
  addEvidence(evidence: number): void {
    this.evidenceSum += evidence;
    if (this.evidenceSum <= 0) this.close();
    if (this.evidenceSum < this.threshold) return;
    const text = this.pendingText;
    this.isOpen = true;
    this.evidenceSum = this.threshold;
    this.pendingText = '';
    if (text !== '') this.onText(text);
  }

  close(): void {
    this.isOpen = false;
    this.evidenceSum = 0;
    this.pendingText = '';
  }
}
