export class FakeTimePicker {
  readonly kind = 'dialog';
  /** Null dismisses the dialog. */
  pickedTime: Date | null = null;

  async pickTime(): Promise<Date | null> {
    return this.pickedTime;
  }
}
