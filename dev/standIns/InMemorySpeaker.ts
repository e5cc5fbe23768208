import type { Speaker } from '../../services/speech/Speaker';

export class InMemorySpeaker implements Speaker {
  readonly spokenTexts: string[] = [];

  /** `audibleSpeaker` also says each text aloud. */
  constructor(private readonly audibleSpeaker?: Speaker) {}

  async speak(text: string): Promise<void> {
    this.spokenTexts.push(text);
    await this.audibleSpeaker?.speak(text);
  }

  async stopSpeaking(): Promise<void> {
    await this.audibleSpeaker?.stopSpeaking();
  }
}
