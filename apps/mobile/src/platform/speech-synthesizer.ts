export interface SpeechSynthesizer {
  /** Queues English `text`. Resolves when it has been spoken or stopped, and rejects when speech fails. */
  speakText(text: string): Promise<void>;
  /** Stops the current text and clears the queue. */
  stopSpeaking(): Promise<void>;
}
