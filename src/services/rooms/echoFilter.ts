/** Covers the playback queue of a nearby phone, the 1.2 s turn timeout and transcription. */
const ECHO_WINDOW_MS = 20_000;
/** A short reply such as "OK" is a plausible answer, so it counts as an echo for less time. */
const SHORT_TEXT_ECHO_WINDOW_MS = 5_000;
const SHORT_TEXT_LENGTH = 6;
/** Upper estimate of playback time per character; it extends the window of a long translation. */
const PLAYBACK_MS_PER_CHARACTER = 150;
const MIN_SHARED_BIGRAM_RATIO = 0.8;
/** A transcript that covers less of a translation than this is a quotation, not an echo. */
const MIN_COVERED_LENGTH_RATIO = 0.6;

interface RelayedText {
  text: string;
  expiresAt: number;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function listBigrams(text: string): string[] {
  return Array.from({ length: text.length - 1 }, (_, index) => text.slice(index, index + 2));
}

function extractDigits(text: string): string {
  return text.replace(/\P{N}/gu, '');
}

/** Compares character bigrams, which tolerates transcription errors and needs no word boundaries. */
function isRepetition(transcript: string, relayedText: string): boolean {
  if (transcript.length <= SHORT_TEXT_LENGTH) {
    return transcript === relayedText;
  }
  // "No, gate 4" corrects "gate 3": a different number is new information.
  if (!extractDigits(relayedText).includes(extractDigits(transcript))) {
    return false;
  }
  const relayedBigrams = new Set(listBigrams(relayedText));
  const bigrams = listBigrams(transcript);
  const sharedCount = bigrams.filter((bigram) => relayedBigrams.has(bigram)).length;
  return (
    sharedCount / bigrams.length >= MIN_SHARED_BIGRAM_RATIO &&
    transcript.length / relayedText.length >= MIN_COVERED_LENGTH_RATIO
  );
}

/** Recognizes a transcript that is another phone's speech output picked up by the microphone. */
export class EchoFilter {
  private relayedTexts: RelayedText[] = [];

  recordTranslations(translations: string[]): void {
    const now = Date.now();
    const newTexts = translations.map(normalizeText).map((text) => {
      const windowMs = text.length <= SHORT_TEXT_LENGTH ? SHORT_TEXT_ECHO_WINDOW_MS : ECHO_WINDOW_MS;
      return { text, expiresAt: now + windowMs + text.length * PLAYBACK_MS_PER_CHARACTER };
    });
    this.relayedTexts = [...this.relayedTexts.filter(({ expiresAt }) => expiresAt > now), ...newTexts];
  }

  isEcho(transcript: string): boolean {
    const now = Date.now();
    const normalizedTranscript = normalizeText(transcript);
    return this.relayedTexts.some(
      ({ text, expiresAt }) => expiresAt > now && isRepetition(normalizedTranscript, text),
    );
  }
}
