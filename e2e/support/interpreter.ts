import { type APIRequestContext, expect, type Locator, type Page } from '@playwright/test';

import { type LanguageCode, LANGUAGES } from '../../src/constants/languages';
import type { Side } from '../../src/services/interpreter/turn';
import type { Device } from './fixtures';
import { getTranslator } from './translations';

/** One half of the face-to-face screen. Its controls are labeled in its own language. */
export class Half {
  readonly root: Locator;
  readonly t;

  constructor(
    private readonly page: Page,
    side: Side,
    language: LanguageCode,
  ) {
    this.root = page.getByTestId(`half-${side}`);
    this.t = getTranslator(language);
  }

  getButton(name: string): Locator {
    return this.root.getByRole('button', { name, exact: true });
  }

  getText(text: string): Locator {
    return this.root.getByText(text, { exact: true });
  }

  getRetryButton(): Locator {
    return this.root.getByRole('button', { name: this.t('common.translationFailed') });
  }

  async startRecording(): Promise<void> {
    // A press and its release in one task cannot be taken for a hold, however busy the machine is.
    await this.getButton(this.t('interpreter.controls.speak')).dispatchEvent('click');
    await expect(this.getText(this.t('interpreter.status.recording'))).toBeVisible();
  }

  async finishRecording(): Promise<void> {
    await this.getButton(this.t('interpreter.controls.finish')).click();
  }

  /** Fills and submits the open typing sheet. */
  async submitText(text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: this.t('interpreter.turn.message') }).fill(text);
    await this.page.getByRole('button', { name: this.t('interpreter.turn.translate'), exact: true }).click();
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async typeTurn(text: string): Promise<void> {
    await this.getButton(this.t('interpreter.controls.type')).click();
    await this.submitText(text);
  }
}

export async function chooseFacingLanguage({ page, t }: Device, language: LanguageCode): Promise<void> {
  await page.getByRole('button', { name: t('interpreter.home.theirLanguage') }).click();
  await page.getByRole('radio', { name: LANGUAGES[language].nativeName }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Opens a conversation from the Interpret tab. `own` must be the interface language. */
export async function openConversation(device: Device, own: LanguageCode, facing: LanguageCode) {
  await chooseFacingLanguage(device, facing);
  await device.page.getByRole('button', { name: device.t('interpreter.home.start') }).click();
  const halves = { own: new Half(device.page, 'own', own), facing: new Half(device.page, 'facing', facing) };
  await expect(halves.facing.getText(halves.facing.t('interpreter.accuracy'))).toBeVisible();
  return halves;
}

/** Sets what the fake transcriber hears in the user's next turns. */
export async function scriptTranscripts(
  api: APIRequestContext,
  transcripts: { text: string; language: LanguageCode }[],
): Promise<void> {
  await expect(await api.put('/dev/transcripts', { data: { transcripts } })).toBeOK();
}

/** Returns a function that counts the clips that have played. Call it before the page loads. */
export async function observePlayback(page: Page): Promise<() => number> {
  let clipCount = 0;
  await page.exposeFunction('reportPlayback', () => (clipCount += 1));
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      await play.call(this);
      if (this.src.startsWith('blob:')) Reflect.get(window, 'reportPlayback')();
    };
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (...parameters) {
      // `ended` fires only if a running context has rendered the source.
      this.addEventListener('ended', () => Reflect.get(window, 'reportPlayback')());
      start.apply(this, parameters);
    };
  });
  return () => clipCount;
}

/** Returns a function that waits until the page has streamed `durationMs` more of audible audio. */
export function observeUpload(page: Page): (durationMs: number) => Promise<void> {
  const BYTES_PER_MS = 32;
  const TURN_ID_BYTE_COUNT = 4;
  let audibleByteCount = 0;
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => {
      if (typeof payload !== 'string' && payload.subarray(TURN_ID_BYTE_COUNT).some((byte) => byte !== 0)) {
        audibleByteCount += payload.length;
      }
    }),
  );
  return async (durationMs) => {
    const expectedByteCount = audibleByteCount + durationMs * BYTES_PER_MS;
    await expect.poll(() => audibleByteCount).toBeGreaterThan(expectedByteCount);
  };
}
